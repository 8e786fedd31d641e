import type {CityDefinition} from '@veduta/atlas/listedCity';

export const fortWorth: CityDefinition = {
  placeId: '4691930',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    stockyards: {lat: 32.789, lon: -97.346, name: {en: 'Fort Worth Stockyards'}},
    tarrantCountyCourthouse: {lat: 32.757, lon: -97.333, name: {en: 'Tarrant County Courthouse'}},
  },
  neighborhoods: [
    {name: 'Sundance Square', lat: 32.755, lon: -97.331, character: 'towers'},
    {name: 'Stockyards', lat: 32.789, lon: -97.347, character: 'oldTown'},
    {name: 'Fairmount', lat: 32.722, lon: -97.338, character: 'leafy'},
  ],
};
