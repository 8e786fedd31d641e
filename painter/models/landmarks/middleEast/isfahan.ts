import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const shahMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcbc88, trim: 0x78c8d4, accent: 0x2c64b4, roof: 0x38b4c4, arch: 'pointed'},
  volumes: {
    arcades: [{z: 6, size: [38, 4], height: 7, facade: 'loggia', rows: 2}],
    sanctuary: [
      {z: -5, size: 16, height: 12, facade: 'blindArches'},
      {size: 12.6, plan: 'round', height: 5, color: 'accent', facade: 'arches', bays: 10, roof: {type: 'bulbousDome', height: 12}, finial: 'spike'},
    ],
    portal: [{z: 6.6, size: [12, 5], height: 15, color: 'accent'}],
    minarets: [
      {x: 7, z: 8, repeat: 'x', size: 2, sides: 10, height: 23, color: 'roof', pattern: 'bands', stripeCount: 11, parapet: 'gallery'},
      {size: 1.4, height: 3.4, color: 'roof', roof: {type: 'dome', height: 1.2}},
    ],
  },
  features: [{type: 'iwan', on: 'portal', size: [10.6, 14]}],
});

export const khajuBridge = createBridge({
  palette: {wall: 0xdcb880, accent: 0x38a8c0, arch: 'pointed'},
  isFootbridge: true,
  length: [44, 46],
  structure: {type: 'stone', count: 11},
  buildings: [
    {at: [0], volume: [{z: 2.6, repeat: 'z', size: [42, 1.4], height: 4, facade: 'viaduct', bays: 15}]},
    {at: [0], hasPier: true, volume: [{size: 10.6, sides: 8, height: 6, facade: 'loggia', bays: 8, pattern: 'speckle'}]},
  ],
});
