import type {CityDefinition} from '@veduta/atlas/listedCity';

export const raleigh: CityDefinition = {
  placeId: '4487042',
  terrain: [],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    dortonArena: {lat: 35.794, lon: -78.71, name: {en: 'Dorton Arena'}},
    memorialBelltower: {lat: 35.786, lon: -78.664, name: {en: 'Memorial Belltower'}},
  },
};
