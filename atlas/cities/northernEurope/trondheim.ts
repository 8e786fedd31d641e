import type {CityDefinition} from '@veduta/atlas/listedCity';

export const trondheim: CityDefinition = {
  placeId: '3133880',
  terrain: ['coast', 'river', 'hills'],
  houseKits: ['nordic'],
  landmarks: {
    nidarosCathedral: {
      lat: 63.427,
      lon: 10.397,
      name: {en: 'Nidaros Cathedral', es: 'Catedral de Nidaros', pt: 'Catedral de Nidaros', fr: 'Cathédrale de Nidaros', de: 'Nidarosdom', it: 'Cattedrale di Nidaros'},
    },
  },
};
