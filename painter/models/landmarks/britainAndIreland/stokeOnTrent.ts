import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

const BOTTLE_OVEN = listPoints([5, 0], [5.2, 5], [4.4, 9.4], [2.4, 13.4], [1.5, 16.4], [1.4, 19.4], [1.7, 20]);

export const gladstonePottery = createBuilding({
  palette: {wall: 0xac6448, accent: 0x985840, trim: 0xd0a888, roof: 0x68707c, material: 'brick', arch: 'segmental'},
  volumes: {
    ovens: [
      {x: 5.8, z: 1, repeat: 'x', profile: BOTTLE_OVEN, isSmooth: true, pattern: 'bands', stripeCount: 12},
      {size: 2.6, plan: 'round', height: 0.1, color: 'dark', hasCornice: false},
    ],
    smallOven: [{x: 13, z: 8, scale: 0.7, profile: BOTTLE_OVEN, isSmooth: true}],
    workshops: [{z: -8, size: [32, 6], height: 7.4, facade: 'windows', roof: {type: 'gable', height: 2.6}}],
    warehouse: [{x: -14.4, z: 3, size: [5.4, 16], height: 5.4, facade: 'windows', roof: {type: 'gable', height: 2.2}}],
    chimney: [{x: 15, z: -3, size: 1.8, height: 17, taper: 0.7}],
  },
  features: [{type: 'portal', on: 'ovens', size: [2, 3.2], z: 0.2}],
});
