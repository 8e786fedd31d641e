import {createBridge, createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const unionTerminal = createBuilding({
  palette: {wall: 0xe4d8bc, roof: 0xb8bcc0, glass: 0x48688c, material: 'concrete'},
  volumes: {
    rotunda: [{outline: listPoints([13, 0], [13, 6], [12.2, 10.4], [10, 14.4], [6.6, 17.2], [3.4, 18.6], [0, 19]), depth: 9}],
    glazing: [{y: 4.4, z: 4.5, outline: listPoints([10, 0], [9.8, 3.4], [8.2, 7.4], [5.2, 10.2], [2.6, 11.3], [0, 11.6]), depth: 0.4, color: 'glass'}],
    mullions: [{x: -7.2, y: 4.4, z: 4.8, row: {count: 7, step: [2.4, 0, 0]}, size: 0.5, height: 8}],
    clockPiers: [{y: 4.4, z: 5, size: [3.6, 0.8], height: 10.4}],
    wings: [
      {x: 15.4, z: 2, repeat: 'x', size: [7, 9], height: 5.4, facade: 'piers'},
      {size: [4, 8], x: -1.5, height: 3},
    ],
    marquee: [{z: 6, size: [20, 3], height: 3.6, facade: 'loggia', roof: {type: 'slab', height: 0.5}}],
    cascade: [{z: 13, size: [11, 9], plan: 'rounded', height: 0.8, facade: 'basin'}],
  },
  features: [{type: 'clock', on: 'clockPiers', size: 4.4, y: 6.4}],
});

export const roeblingBridge = createBridge({
  palette: {wall: 0xc0a884, accent: 0x5c9cd8},
  structure: {type: 'suspension', height: 13, pylon: 'none'},
  buildings: [
    {at: [-0.3, 0.3], hasPier: true, volume: [{yaw: 90, size: [9, 3.6], height: 14, facade: 'gate', opening: [0.52, 0.76]}]},
    {at: [-0.3, 0.3], volume: [{y: 14, z: 2.8, repeat: 'z', size: 2.4, sides: 8, height: 1.4, roof: {type: 'dome', height: 1.4}, finial: 'ball'}]},
  ],
});

export const musicHall = createBuilding({
  palette: {wall: 0xb8543c, trim: 0xe4d0b0, roof: 0x68707c, material: 'brick'},
  volumes: {
    auditorium: [{size: [14, 20], height: 14, roof: {type: 'gable', height: 8, ridge: 'z'}}],
    towers: [{x: 8, z: 8.6, repeat: 'x', size: 4, height: 17, facade: 'pairedArches', roof: {type: 'spire', height: 6.4}}],
    wings: [{x: 15, repeat: 'x', size: [9.6, 17], height: 8, facade: 'arches', rows: 2, roof: {type: 'gable', height: 4.4, ridge: 'z'}}],
  },
  features: [
    {type: 'rose', on: 'auditorium', size: 6.6, y: 13},
    {type: 'portal', on: 'auditorium', size: [2.4, 4], x: [-3.4, 0, 3.4]},
    {type: 'archedWindow', on: 'auditorium', size: [1.6, 3.4], x: [-4, -2, 0, 2, 4], y: 5.4},
  ],
});
