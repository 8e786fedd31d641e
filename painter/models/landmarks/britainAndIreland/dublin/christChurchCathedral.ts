import {createBuilding} from '@veduta/painter/models/archetypes';

export const christChurchCathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xacaca4, roof: 0x708088, trim: 0xdcd4c0, arch: 'pointed'},
  volumes: {
    aisles: [{x: 8, size: [24, 12], height: 5.6, facade: 'lancets', roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [24, 6.4], height: 4.6, facade: 'arches', parapet: 'battlements', roof: {type: 'gable', height: 4}}],
    transept: [{x: 11, size: [6.6, 18], height: 10, pattern: 'ashlar', corners: 'turrets', roof: {type: 'gable', height: 4.2}}],
    tower: [
      {x: 11, size: 7, height: 16},
      {height: 6.4, facade: 'belfry', bays: 2, parapet: 'battlements', corners: 'pinnacles', roof: {type: 'pyramid', height: 5.4, size: 5.4}, finial: 'cross'},
    ],
    bridge: [
      {x: -8.4, size: [9, 2.8], height: 6, facade: 'viaduct', bays: 1, opening: [0.85, 0.9]},
      {height: 2.6, facade: 'arches', bays: 7, roof: {type: 'gable', height: 1.4}},
    ],
    synodHall: [{x: -16.4, size: [7, 13], height: 9, facade: 'arches', rows: 2, roof: {type: 'gable', height: 4.4}}],
    synodTower: [{x: -16.4, z: -4, size: 4.4, height: 17, facade: 'slits', parapet: 'battlements'}],
  },
  features: [
    {type: 'portal', on: 'transept', size: [2.8, 4]},
    {type: 'tracery', on: 'transept', size: [3.2, 5], y: 5},
  ],
});
