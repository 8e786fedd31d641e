import type {CityDefinition} from '@veduta/atlas/listedCity';

export const liverpool: CityDefinition = {
  placeId: '2644210',
  terrain: ['coast', 'river'],
  houseKits: ['british'],
  streetLife: ['doubleDeckerBus', 'ferry'],
  landmarks: {
    royalLiverBuilding: {lat: 53.406, lon: -2.996, name: {en: 'Royal Liver Building'}},
    metropolitanCathedral: {
      lat: 53.405,
      lon: -2.969,
      name: {
        en: 'Liverpool Metropolitan Cathedral',
        es: 'Catedral Metropolitana de Liverpool',
        pt: 'Catedral Metropolitana de Liverpool',
        fr: 'Cathédrale métropolitaine de Liverpool',
        it: 'Cattedrale metropolitana di Liverpool',
      },
    },
  },
  neighborhoods: [
    {name: 'Pier Head', lat: 53.405, lon: -2.996, character: 'waterfront'},
    {name: 'Ropewalks', lat: 53.402, lon: -2.98, character: 'nightlife'},
    {name: 'Georgian Quarter', lat: 53.399, lon: -2.969, character: 'oldTown'},
    {name: 'Aigburth', lat: 53.368, lon: -2.93, character: 'leafy'},
  ],
};
