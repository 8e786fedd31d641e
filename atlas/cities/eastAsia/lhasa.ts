import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lhasa: CityDefinition = {
  placeId: '1280737',
  terrain: ['mountains'],
  houseKits: ['himalayan'],
  landmarks: {
    potalaPalace: {
      lat: 29.658,
      lon: 91.117,
      name: {en: 'Potala Palace', es: 'Palacio de Potala', fr: 'Palais du Potala', de: 'Potala-Palast', it: 'Palazzo del Potala', pt: 'Palácio de Potala'},
    },
  },
};
