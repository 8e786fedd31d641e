import type {CityDefinition} from '@veduta/atlas/listedCity';

export const faro: CityDefinition = {
  placeId: '2268339',
  terrain: ['coast'],
  houseKits: ['whitewashed'],
  streetLife: ['sailboat'],
  landmarks: {
    arcoDaVila: {lat: 37.015, lon: -7.935, name: {en: 'Arco da Vila'}},
  },
};
