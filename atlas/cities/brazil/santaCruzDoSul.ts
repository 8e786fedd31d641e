import type {CityDefinition} from '@veduta/atlas/listedCity';

export const santaCruzDoSul: CityDefinition = {
  placeId: '3450269',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: -29.719, lon: -52.427, name: {en: 'Cathedral of St. John the Baptist', pt: 'Catedral São João Batista'}},
  },
};
