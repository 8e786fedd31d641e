import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf0e4c8, trim: 0xc8a890, roof: 0xf4c830, arch: 'pointed'},
  volumes: {
    nave: [
      {size: [15, 23], height: 10, facade: 'arches'},
      {z: -5, size: 7.6, sides: 8, height: 3, facade: 'arches', roof: {type: 'pointedDome', height: 5}, finial: 'lantern'},
    ],
    front: [{against: 'nave', size: [9, 2], height: 12, roof: {type: 'gable', height: 3.4, ridge: 'z'}}],
    towers: [
      {x: 7, z: 11, repeat: 'x', size: 4.8, height: 12, pattern: 'quoins', facade: 'arches', rows: 2, bays: 1},
      {size: 4.4, height: 5, facade: 'belfry', bays: 1, corners: 'pinnacles'},
      {size: 3.6, sides: 8, height: 3.4, facade: 'belfry', roof: {type: 'spire', height: 10}, finial: 'cross'},
    ],
    palms: [{x: 13, z: 13, repeat: 'x', part: 'palm', height: 12, size: 6}],
  },
  features: [
    {type: 'portal', on: 'front', size: [2.4, 5.4], x: [-3, 0, 3]},
    {type: 'rose', on: 'front', size: 3, y: 9},
  ],
});
