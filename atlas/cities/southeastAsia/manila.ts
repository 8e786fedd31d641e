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
};
