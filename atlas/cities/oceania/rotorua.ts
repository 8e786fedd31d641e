import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rotorua: CityDefinition = {
  placeId: '6241325',
  terrain: ['lake', 'hills'],
  houseKits: ['australian'],
  landmarks: {
    bathHouse: {lat: -38.135, lon: 176.259, name: {en: 'Rotorua Bath House'}},
  },
};
