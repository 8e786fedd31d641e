import type {CityDefinition} from '@veduta/atlas/listedCity';

export const durham: CityDefinition = {
  placeId: '2650628',
  terrain: ['river', 'hills'],
  houseKits: ['british'],
  landmarks: {
    cathedral: {
      lat: 54.773,
      lon: -1.576,
      name: {en: 'Durham Cathedral', es: 'Catedral de Durham', pt: 'Catedral de Durham', fr: 'Cathédrale de Durham', de: 'Kathedrale von Durham', it: 'Cattedrale di Durham'},
    },
  },
};
