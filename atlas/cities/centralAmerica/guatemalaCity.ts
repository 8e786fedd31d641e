import type {CityDefinition} from '@veduta/atlas/listedCity';

export const guatemalaCity: CityDefinition = {
  placeId: '3598132',
  terrain: ['mountains'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    nationalPalace: {lat: 14.643, lon: -90.513, name: {en: 'National Palace', es: 'Palacio Nacional de la Cultura'}},
    reformerTower: {lat: 14.613, lon: -90.517, name: {en: 'Torre del Reformador'}},
  },
};
