import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf2eadc, roof: 0xc8603c, accent: 0x4c7864, arch: 'pointed'},
  volumes: {
    aisles: [{z: 7, size: [14, 22], height: 8.5, facade: 'arches', bays: 3, pattern: 'panels', roof: {type: 'hip', height: 2.6}}],
    nave: [{y: 8.5, z: 7, size: [7.4, 22], height: 5.5, facade: 'oculi', pattern: 'panels', roof: {type: 'gable', height: 2.4}}],
    tribunes: [{x: 8.5, z: -10, repeat: 'x', size: 10, sides: 8, height: 10, facade: 'arches', bays: 8, pattern: 'panels', roof: {type: 'dome', height: 4.6, size: 8.4}}],
    crossing: [
      {z: -10, size: 16, sides: 8, height: 16, pattern: 'panels'},
      {height: 5.4, facade: 'oculi', bays: 8, pattern: 'panels', roof: {type: 'pointedDome', height: 13, ribs: 'trim'}},
      {size: 2.8, height: 3.8, facade: 'pilasters', roof: {type: 'spire', height: 2.6, color: 'trim'}, finial: 'cross'},
    ],
    campanile: [
      {x: 10.4, z: 16.5, size: 4.8, height: 11, pattern: 'panels'},
      {height: 11, facade: 'belfry', bays: 2, rows: 2, pattern: 'panels'},
      {height: 9.5, facade: 'belfry', bays: 1, pattern: 'panels', parapet: 'gallery'},
    ],
  },
  features: [
    {type: 'portal', on: 'aisles', size: [3.8, 7]},
    {type: 'rose', on: 'nave', size: 3.8, y: 2.7},
  ],
});

export const ponteVecchio = createBridge({
  length: [38, 42],
  deck: {height: 4, width: 8},
  isFootbridge: true,
  palette: {wall: 0xc8ac84, roof: 0xc4683e, trim: 0xe4d4b4, accent: 0x4c7058},
  structure: {type: 'stone', count: 3},
  buildings: [
    {at: [-0.3, 0.3], volume: [{z: 3, repeat: 'z', size: [14.4, 2.8], height: 5, color: 0xeec474, facade: 'shuttered', roof: {type: 'gable', height: 1}}]},
    {at: [0], volume: [{z: -3, size: [11, 2.6], height: 5, color: 0xf0dcb0, facade: 'viaduct', bays: 3}]},
    {at: [0], volume: [{y: 5, z: -3, size: [39, 3], height: 3.2, color: 0xf0dcb0, facade: 'windows', bays: 12, roof: {type: 'hip', height: 1.3}}]},
    {at: [-0.42, -0.19, 0.3], volume: [{y: -0.4, z: 5, repeat: 'z', size: [4, 2], height: 3.2, color: 0xd88450, facade: 'shuttered', roof: {type: 'hip', height: 0.9}}]},
    {at: [-0.3, 0.18, 0.42], volume: [{y: 0.4, z: 4.8, repeat: 'z', size: [3.6, 2], height: 3, color: 0xf2d890, facade: 'shuttered', roof: {type: 'hip', height: 0.9}}]},
  ],
});

export const palazzoVecchio = createBuilding({
  palette: {wall: 0xc09c70, roof: 0x789888},
  volumes: {
    palace: [
      {size: [19, 16], height: 5, pattern: 'ashlar'},
      {height: 10, pattern: 'ashlar', facade: 'pairedArches', rows: 2},
      {height: 1.8, taper: 1.1, facade: 'blindArches', bays: 12},
      {height: 3, facade: 'belfry', bays: 10, parapet: 'battlements'},
    ],
    tower: [
      {x: 2.6, y: 19, z: 6.4, size: 4.2, height: 13, pattern: 'ashlar'},
      {height: 2, taper: 1.4, facade: 'blindArches'},
      {height: 2.6, facade: 'belfry', bays: 3, parapet: 'battlements'},
      {size: 3.4, height: 5, facade: 'arcade', bays: 1},
      {size: 4, height: 1, parapet: 'battlements', roof: {type: 'pyramid', height: 3, size: 3}, finial: 'spike'},
    ],
    david: [
      {x: -1, z: 10.4, size: 1.6, height: 2, color: 'white'},
      {statue: 'figure', height: 4, isRobed: false, leftArm: 'bent', color: 'white'},
    ],
  },
  features: [
    {type: 'clock', on: 'tower', size: 3.2, y: 3.6},
    {type: 'portal', on: 'palace', size: [2.6, 4.4], x: 2.6},
  ],
});
