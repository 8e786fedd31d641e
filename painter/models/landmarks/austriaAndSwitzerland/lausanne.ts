import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xc0bca4, roof: 0xb0684c, arch: 'pointed'},
  volumes: {
    aisles: [{size: [32, 13], height: 6.6, facade: 'lancets', roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [32, 7], height: 5, facade: 'arches', roof: {type: 'hip', height: 4.4}}],
    transept: [{x: 7, size: [7, 19], height: 12, corners: 'buttresses', roof: {type: 'gable', height: 4.4}}],
    lantern: [
      {x: 7, y: 13, size: 6.6, height: 8, facade: 'arches', corners: 'turrets'},
      {size: 5.4, sides: 8, height: 2, parapet: 'gables', roof: {type: 'spire', height: 16, color: 0x687484}, finial: 'cross'},
    ],
    belfry: [
      {x: -13, z: 4, size: 7, height: 16, pattern: 'ashlar', corners: 'buttresses'},
      {size: 6.4, height: 9, facade: 'belfry', rows: 2, bays: 3, corners: 'turrets', roof: {type: 'spire', height: 8, sides: 8}},
    ],
  },
  features: [{type: 'rose', on: 'transept', size: 5, y: 8.4}],
});
