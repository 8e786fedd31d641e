import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kilkenny: CityDefinition = {
  placeId: '2963398',
  terrain: ['river'],
  houseKits: ['british'],
  landmarks: {
    castle: {lat: 52.65, lon: -7.249, name: {en: 'Kilkenny Castle', es: 'Castillo de Kilkenny', fr: 'Château de Kilkenny', it: 'Castello di Kilkenny', pt: 'Castelo de Kilkenny'}},
  },
};
