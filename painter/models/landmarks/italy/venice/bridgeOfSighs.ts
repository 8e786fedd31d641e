import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const bridgeOfSighs = createBuilding({
  site: 'offshore',
  yaws: [0],
  palette: {wall: 0xf2ece0, roof: 0xc87450},
  volumes: {
    palace: [{x: -10.4, size: [8, 14], height: 19, color: 0xecd4c0, facade: 'pairedArches', roof: {type: 'hip', height: 2}}],
    prison: [{x: 10, z: -1.4, size: [7, 11], height: 15, color: 0xdcd4c4, pattern: 'rusticated', facade: 'windows', rows: 3, roof: {type: 'hip', height: 2}}],
    arch: [{y: 5, z: 2, outline: listPoints([-6.5, 0], [-5, 2.2], [-2.6, 3.4], [0, 3.7], [2.6, 3.4], [5, 2.2], [6.5, 0], [6.5, 4.6], [-6.5, 4.6]), depth: 3.8}],
    passage: [
      {y: 9.6, z: 2, size: [13, 3.8], height: 4.6},
      {outline: listPoints([6, 0], [4.4, 1.6], [2.2, 2.6], [0, 2.9]), depth: 3.8},
    ],
    scrolls: [{x: 3, y: 16.2, z: 3.2, repeat: 'x', part: 'sphere', height: 1.6, color: 'trim'}],
    gondola: [{z: 3, yaw: 50, path: listPoints([-2, 2, -4], [-1.4, 0.6, -2.6], [1.4, 0.6, 2.6], [2, 2.2, 4]), thickness: [0.2, 1.3, 1.3, 0.2], color: 'dark'}],
  },
  features: [
    {type: 'window', on: 'passage', size: [2, 2.2], x: [-2.4, 2.4], y: 1.3},
    {type: 'column', on: 'passage', size: [0.5, 4.4], x: [-5.6, -4.2, -0.6, 0.6, 4.2, 5.6]},
  ],
});
