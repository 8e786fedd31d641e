import type {CityDefinition} from '@veduta/atlas/listedCity';

export const middlesbrough: CityDefinition = {
  placeId: '2642607',
  terrain: ['river', 'hills'],
  houseKits: ['british'],
  landmarks: {
    transporterBridge: {lat: 54.584, lon: -1.228, name: {en: 'Tees Transporter Bridge'}},
  },
};
