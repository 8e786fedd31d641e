import type {CityDefinition} from '@veduta/atlas/listedCity';

export const manila: CityDefinition = {
  placeId: '1701668',
  terrain: ['coast'],
  houseKits: ['southeastAsian', 'highRise'],
  streetLife: ['minibus'],
  landmarks: {
    rizalMonument: {
      lat: 14.582,
      lon: 120.977,
      name: {en: 'Rizal Monument', es: 'Monumento a Rizal', it: 'Monumento a Rizal', pt: 'Monumento a Rizal', fr: 'Monument à Rizal', de: 'Rizal-Denkmal'},
    },
    cathedral: {
      lat: 14.592,
      lon: 120.973,
      name: {en: 'Manila Cathedral', es: 'Catedral de Manila', pt: 'Catedral de Manila', fr: 'Cathédrale de Manille', de: 'Kathedrale von Manila', it: 'Cattedrale di Manila'},
    },
  },
  neighborhoods: [
    {name: 'Intramuros', lat: 14.59, lon: 120.975, character: 'oldTown'},
    {name: 'Malate', lat: 14.568, lon: 120.988, character: 'nightlife'},
    {name: 'Ermita', lat: 14.581, lon: 120.983, character: 'towers'},
  ],
};
