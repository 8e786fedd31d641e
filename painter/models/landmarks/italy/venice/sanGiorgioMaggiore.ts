import {createBuilding} from '@veduta/painter/models/archetypes';

export const sanGiorgioMaggiore = createBuilding({
  isSacred: true,
  site: 'island',
  palette: {wall: 0xc46c4c, roof: 0xc87c58, trim: 0xf6f0e4, material: 'brick'},
  volumes: {
    nave: [{size: [8, 20], height: 11, facade: 'arches', roof: {type: 'gable', height: 2.4}}],
    transept: [{z: -3, size: [18, 7], height: 10.6, facade: 'oculi', roof: {type: 'hip', height: 2.4}}],
    aisleFront: [{z: 7, size: [16, 7], height: 6.4, color: 'trim', facade: 'niches', rows: 1, roof: {type: 'pediment', height: 3.6, ridge: 'z'}}],
    templeFront: [{z: 10.6, size: [8.4, 1.6], height: 11.4, color: 'trim', roof: {type: 'pediment', height: 2.8, ridge: 'z'}, corners: 'statues'}],
    dome: [
      {y: 11, z: -3, size: 8, sides: 16, height: 4.4, facade: 'windows', rows: 1, roof: {type: 'dome', height: 4.8, color: 0xb8c4c8}},
      {size: 1.6, sides: 8, height: 2, color: 'trim', facade: 'belfry', finial: 'cross'},
    ],
    campanile: [
      {x: -9, z: -8, size: 4.2, height: 24, facade: 'blindArches', bays: 2},
      {height: 4.2, color: 'trim', facade: 'belfry', bays: 3},
      {size: 3.4, sides: 12, height: 2.4, roof: {type: 'spire', height: 7, color: 'copper'}, finial: 'spike'},
    ],
    monastery: [{x: 14, z: 6, size: [12, 6], height: 6, color: 0xd88464, facade: 'windows', roof: {type: 'hip', height: 2}}],
  },
  features: [
    {type: 'portal', on: 'templeFront', size: [2, 5]},
    {type: 'column', on: 'templeFront', size: [0.9, 11], x: [-3.5, -1.6, 1.6, 3.5]},
  ],
});
