import type {CityDefinition} from '@veduta/atlas/listedCity';

export const zermatt: CityDefinition = {
  placeId: '2657928',
  terrain: ['river', 'mountains'],
  isCarFree: true,
  houseKits: ['alpine'],
  landmarks: {
    matterhorn: {lat: 45.976, lon: 7.659, name: {en: 'Matterhorn', fr: 'Cervin', es: 'Cervino', it: 'Cervino'}},
  },
};
