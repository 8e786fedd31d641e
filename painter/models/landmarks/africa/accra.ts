import {createBuilding, createLighthouse, listPoints} from '@veduta/painter/models/archetypes';

export const blackStarGate = createBuilding({
  apron: 'round',
  palette: {wall: 0xf4eee0, arch: 'flat'},
  volumes: {
    gate: [
      {size: [22, 8], height: 13, facade: 'gate', bays: 3},
      {size: [23, 9], height: 3, pattern: 'ashlar'},
      {size: [10, 6], height: 2},
      {y: -0.4, outline: listPoints([0, 2], [3, 0], [2, 3.5], [5, 5.7], [1.2, 5.7], [0, 9.4]), depth: 1.6, color: 0x282828},
    ],
    flagpoles: [{x: 14, z: 4, repeat: 'x', size: 0.3, height: 10, flag: [[0xce1126], [0xfcd116], [0x108048]]}],
  },
});

export const jamestownLighthouse = createLighthouse({
  palette: {wall: 0xf8f4ec, accent: 0xd04034, roof: 0xd04034},
  base: {size: [13, 9], height: 4, facade: 'arches', color: 'accent'},
  shaft: {size: 6.4, height: 25, pattern: 'bands', stripeCount: 4},
});
