import type {CityDefinition} from '@veduta/atlas/listedCity';

export const washington: CityDefinition = {
  placeId: '4140963',
  name: {en: 'Washington'},
  terrain: ['river'],
  houseKits: ['brownstone'],
  streetLife: ['tourBoat', 'bicycle'],
  landmarks: {
    capitol: {
      lat: 38.89,
      lon: -77.009,
      name: {
        en: 'United States Capitol',
        es: 'Capitolio de los Estados Unidos',
        fr: 'Capitole des États-Unis',
        de: 'Kapitol',
        it: 'Campidoglio',
        pt: 'Capitólio dos Estados Unidos',
      },
    },
    washingtonMonument: {lat: 38.889, lon: -77.035, name: {en: 'Washington Monument', es: 'Monumento a Washington', it: 'Monumento a Washington', pt: 'Monumento a Washington'}},
    whiteHouse: {lat: 38.898, lon: -77.037, name: {en: 'White House', es: 'Casa Blanca', fr: 'Maison-Blanche', de: 'Weißes Haus', it: 'Casa Bianca', pt: 'Casa Branca'}},
    lincolnMemorial: {lat: 38.889, lon: -77.05, name: {en: 'Lincoln Memorial', es: 'Monumento a Lincoln'}},
    jeffersonMemorial: {lat: 38.881, lon: -77.037, name: {en: 'Jefferson Memorial', es: 'Monumento a Jefferson'}},
    smithsonianCastle: {lat: 38.889, lon: -77.026, name: {en: 'Smithsonian Castle'}},
    nationalCathedral: {lat: 38.931, lon: -77.071, name: {en: 'Washington National Cathedral', es: 'Catedral Nacional de Washington', fr: 'Cathédrale nationale de Washington'}},
  },
  neighborhoods: [
    {name: 'Georgetown', lat: 38.909, lon: -77.064, character: 'oldTown'},
    {name: 'Capitol Hill', lat: 38.888, lon: -76.998, character: 'oldTown'},
    {name: 'Dupont Circle', lat: 38.91, lon: -77.043, character: 'nightlife'},
    {name: 'Adams Morgan', lat: 38.921, lon: -77.042, character: 'nightlife'},
    {name: 'Foggy Bottom', lat: 38.9, lon: -77.05, character: 'waterfront'},
    {name: 'Logan Circle', lat: 38.91, lon: -77.03, character: 'oldTown'},
    {name: 'Shaw', lat: 38.912, lon: -77.021, character: 'nightlife'},
    {name: 'Navy Yard', lat: 38.876, lon: -77.003, character: 'waterfront'},
    {name: 'The Wharf', lat: 38.879, lon: -77.025, character: 'waterfront'},
    {name: 'Cleveland Park', lat: 38.935, lon: -77.063, character: 'leafy'},
    {name: 'Columbia Heights', lat: 38.928, lon: -77.03, character: 'nightlife'},
    {name: 'Brookland', lat: 38.933, lon: -76.987, character: 'leafy'},
    {name: 'Anacostia', lat: 38.864, lon: -76.985, character: 'oldTown'},
  ],
};
