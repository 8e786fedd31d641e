import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const luizGonzagaStatue = createBuilding({
  palette: {wall: 0xd8c4a0, accent: 0xf4ecd8, material: 'concrete'},
  volumes: {
    musician: [
      {size: 9, height: 3, taper: 0.86},
      {statue: 'figure', height: 20, color: 0xb07c48, isRobed: false, leftArm: 'bent', rightArm: 'bent'},
    ],
    leatherHat: [{y: 21.8, z: 0.8, outline: listPoints([2, 0], [3.4, 1.4], [2.4, 3], [0, 3.8]), depth: 1.4, color: 0x8c5830}],
    accordion: [{y: 13.6, z: 3.2, size: [6.4, 2.6], height: 4.6, pattern: 'flutes', stripeCount: 28, color: 0xc03830}],
  },
});
