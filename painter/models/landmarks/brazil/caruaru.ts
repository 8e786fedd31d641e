import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const luizGonzagaStatue = createBuilding({
  palette: {wall: 0xd8c4a0, accent: 0xf4ecd8, material: 'concrete'},
  volumes: {
    musician: [
      {size: 12, height: 1, taper: 0.85, facade: 'steps'},
      {size: 7.6, height: 5, pattern: 'ashlar'},
      {
        statue: 'figure',
        height: 18,
        color: 0xb07c48,
        isRobed: false,
        hasCloak: true,
        leftArm: {joint: [2.1, 1.5, 0.3], end: [1.9, 1.4, 1.5]},
        rightArm: {joint: [2.1, 1.5, 0.3], end: [1.9, 1.4, 1.5]},
      },
    ],
    leatherHat: [{y: 23.3, z: 0.9, outline: listPoints([1.3, 0], [2.5, 0.2], [2, 1.4], [1, 2.1], [0, 2.3]), isSmooth: true, depth: 0.6, color: 0x986034}],
    accordion: [{y: 16, z: 2.4, size: [3.6, 2], height: 3, pattern: 'flutes', stripeCount: 56, color: 0xb04030}],
    hatStars: [{x: -1.2, y: 24.1, z: 1.2, pitch: 90, row: {count: 3, step: [1.2, 0, 0]}, size: 0.9, plan: 'star', sides: 6, height: 0.15, color: 'gold'}],
    keyboards: [{x: 2.3, y: 15.8, z: 2.4, repeat: 'x', size: [1, 2.2], height: 3.4, pattern: 'bands', stripeCount: 13, color: 'dark'}],
  },
});
