import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const royalCrescent = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8cc94, roof: 0x748090},
  volumes: {
    terrace: [
      {size: [42, 17], plan: 'crescent', thickness: 4.6, height: 3, facade: 'windows'},
      {height: 6.4, facade: 'pilasters', rows: 2, roof: {type: 'gable', height: 2}},
    ],
    lawn: [{z: 5, size: [28, 12], plan: 'semicircle', height: 0.3, color: 'lawn', hasCornice: false}],
  },
});

export const pulteneyBridge = createBridge({
  length: [38, 42],
  deck: {height: 4, width: 8},
  palette: {wall: 0xe0c490, roof: 0x748090},
  structure: {type: 'stone', count: 3},
  buildings: [
    {at: [0], volume: [{z: 3.2, repeat: 'z', size: [34, 2.2], height: 4.6, facade: 'pedimented', roof: {type: 'gable', height: 1.4}}]},
    {at: [0], volume: [{z: 3.3, repeat: 'z', size: [6.6, 2.8], height: 6.2, facade: 'arches', bays: 1, roof: {type: 'pediment', height: 2, ridge: 'z'}}]},
    {at: [-0.42, 0.42], volume: [{z: 3.4, repeat: 'z', size: 3.6, height: 5.8, facade: 'pedimented', bays: 1, roof: {type: 'dome', height: 2, sides: 12}}]},
  ],
});

export const abbey = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4c890, roof: 0x909aa4, arch: 'pointed'},
  volumes: {
    aisles: [{z: -7, size: [30, 12], height: 6, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{z: -7, size: [30.4, 6.6], height: 13, facade: 'lancets', rows: 2, corners: 'buttresses', roof: {type: 'gable', height: 1.8}}],
    transept: [{x: 2, z: -7, size: [5, 16], height: 12.8, corners: 'buttresses', roof: {type: 'gable', height: 1.6}}],
    tower: [{x: 2, y: 13, z: -7, size: [5.6, 7], height: 11, facade: 'belfry', rows: 2, bays: 2, parapet: 'battlements', corners: 'buttresses'}],
    greatBath: [{z: 10, size: [19, 11], height: 0.6, color: 0x58b090, hasCornice: false}],
    terrace: [{z: 10, size: [22, 14], thickness: 1.6, height: 2.8, facade: 'loggia', parapet: 'statues'}],
  },
  features: [{type: 'tracery', on: 'transept', size: [2.8, 9], y: 2.6}],
});
