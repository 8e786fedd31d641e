import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xc8b898, roof: 0x68a894, arch: 'pointed'},
  volumes: {
    terrace: [{z: -3, size: [32, 20], height: 5, pattern: 'ashlar'}],
    choir: [
      {x: -9, z: 6, size: [11, 15], chamfer: 3, height: 5.2, facade: 'loggia'},
      {size: [8, 13], height: 12, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 5, color: 0x707884}},
    ],
    nave: [{x: -9, y: 5, z: -8, size: [13, 9], height: 10, facade: 'lancets', roof: {type: 'hip', height: 8}}],
    cathedralTowers: [
      {x: -12.8, y: 5, z: -2, row: {count: 3, step: [3.8, 0, 0]}, size: 3.6, height: 18},
      {size: 3.4, sides: 8, height: 4, facade: 'belfry', roof: {type: 'spire', height: 6}},
    ],
    severus: [{x: 9.6, y: 5, z: -5, size: [11, 14], height: 8, facade: 'lancets', roof: {type: 'hip', height: 8, color: 0x9c604c}}],
    severusTowers: [
      {
        x: 6.4,
        y: 5,
        z: 3.4,
        row: {count: 3, step: [3.2, 0, 0]},
        size: 3.1,
        height: 15,
        facade: 'belfry',
        bays: 1,
        rows: 4,
        roof: {type: 'spire', height: 13, sides: 8},
        finial: 'ball',
      },
    ],
  },
  features: [{type: 'stairs', on: 'terrace', size: [9, 5], x: 1.6}],
});

export const merchantsBridge = createBridge({
  length: [38, 40],
  isFootbridge: true,
  deck: {height: 3, width: 8},
  palette: {wall: 0xc0b090, roof: 0xc06040, accent: 0x784430},
  structure: {type: 'stone', count: 5},
  buildings: [
    {at: [-0.36, 0.07], volume: [{z: 3, repeat: 'z', size: [5.8, 3.4], height: 7.4, color: 0xf4e8d0, facade: 'halfTimbered', roof: {type: 'gable', height: 3, dormers: 1}}]},
    {at: [-0.215, 0.215], volume: [{z: 3.2, repeat: 'z', size: [5.8, 3.4], height: 6.4, color: 0xf0c878, facade: 'halfTimbered', roof: {type: 'gable', height: 3, dormers: 1}}]},
    {at: [-0.07, 0.36], volume: [{z: 3.1, repeat: 'z', size: [5.6, 3.4], height: 8, color: 0xb8d0d8, facade: 'halfTimbered', roof: {type: 'gable', height: 3.4, ridge: 'z'}}]},
  ],
});
