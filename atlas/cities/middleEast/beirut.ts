import type {CityDefinition} from '@veduta/atlas/listedCity';

export const beirut: CityDefinition = {
  placeId: '276781',
  terrain: ['coast', 'mountains'],
  houseKits: ['mediterranean', 'highRise'],
  landmarks: {
    alAminMosque: {
      lat: 33.895,
      lon: 35.506,
      name: {en: 'Mohammad Al-Amin Mosque', es: 'Mezquita Al-Amin', fr: 'Mosquée Al-Amine', de: 'Al-Amin-Moschee', it: 'Moschea Al-Amin', pt: 'Mesquita Al-Amin'},
    },
    pigeonRocks: {
      lat: 33.89,
      lon: 35.47,
      name: {en: 'Pigeon Rocks', es: 'Rocas de Raouché', fr: 'Grotte aux Pigeons', de: 'Taubenfelsen', it: 'Scogli dei Piccioni', pt: 'Rochas dos Pombos'},
    },
  },
  neighborhoods: [
    {name: 'Hamra', lat: 33.896, lon: 35.482, character: 'nightlife'},
    {name: 'Achrafieh', lat: 33.887, lon: 35.52, character: 'oldTown'},
    {name: 'Raouché', lat: 33.889, lon: 35.473, character: 'waterfront'},
    {name: 'Gemmayzeh', lat: 33.895, lon: 35.514, character: 'nightlife'},
  ],
};
