import {createBuilding, createLighthouse} from '@veduta/painter/models/archetypes';

export const lacerdaElevator = createBuilding({
  yaws: [0],
  palette: {wall: 0xf4e8c8, roof: 0xc06844, material: 'concrete'},
  volumes: {
    cliff: [{x: -12, part: 'rock', size: 20, height: 20.4, color: 0xa09870}],
    upperStation: [{x: -11, y: 20.4, size: [10, 8], height: 5.6, facade: 'piers'}],
    tower: [
      {x: 10, size: 5.4, height: 29, facade: 'piers'},
      {size: 4.4, height: 2},
    ],
    walkway: [{x: 0.6, y: 21.4, size: [14, 4], height: 3.8, facade: 'windows', rows: 1}],
    oldTower: [{x: -3.6, size: 3.6, height: 21.4, facade: 'piers'}],
    lowerStation: [{x: 9, size: [11, 10], height: 4.6, facade: 'loggia'}],
  },
});

export const barraLighthouse = createLighthouse({
  lanternColor: 0x30343c,
  palette: {wall: 0xfaf8f0, accent: 0x30343c, roof: 0xc06844},
  base: {size: [28, 24], plan: 'star', sides: 6, height: 6, taper: 0.92, facade: 'rampart', color: 0xc8bca4},
  shaft: {size: 5.6, height: 18, taper: 0.8, pattern: 'bands'},
  volumes: {
    quarters: [{y: 6, z: 3, size: [13, 6], height: 3, facade: 'windows', roof: {type: 'hip', height: 1.6}}],
  },
});

export const bonfimChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xfcf8ec, trim: 0xd8c090, roof: 0xc06844, accent: 0xe84878, material: 'plaster'},
  volumes: {
    nave: [{size: [14, 22], height: 10, facade: 'windows', rows: 2, roof: {type: 'gable', height: 3.4}}],
    front: [{against: 'nave', size: [9, 2], height: 11, facade: 'pedimented', rows: 2, bays: 3, roof: {type: 'dutchGable', height: 5, ridge: 'z'}, finial: 'cross'}],
    towers: [
      {x: 6.6, z: 10.6, repeat: 'x', size: 4.4, height: 11.6, pattern: 'quoins'},
      {height: 4.6, facade: 'belfry', bays: 1, corners: 'urns', roof: {type: 'onionDome', height: 4.8, color: 0xecd890}, finial: 'spike'},
    ],
    ribbonFence: [{z: 16, size: [20, 0.4], height: 1.5, pattern: 'flutes', stripeCount: 240, color: 0x48b8d8, hasCornice: false}],
  },
  features: [
    {type: 'portal', on: 'front', size: [2.4, 4.4], z: 0.2},
    {type: 'clock', on: 'towers', size: 2.4, y: 9.6},
  ],
});
