import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  hill: {height: 9, cover: 'forest', summitRadius: 19},
  palette: {wall: 0xc4a474, roof: 0x808c94},
  volumes: {
    aisles: [{size: [12, 27], height: 6.4, facade: 'arches', rows: 2, roof: {type: 'hip', height: 2}}],
    nave: [{size: [6.4, 28], height: 11, facade: 'arches', rows: 3, roof: {type: 'gable', height: 3.6}}],
    transept: [{z: -5, size: [21, 6.4], height: 10.8, facade: 'arches', rows: 2, corners: 'pinnacles', roof: {type: 'gable', height: 3.6}}],
    centralTower: [
      {y: 11, z: -5, size: 7, height: 12, facade: 'lancets', bays: 2},
      {size: 6.6, height: 5, facade: 'belfry', bays: 2, parapet: 'battlements'},
    ],
    westTowers: [
      {x: 5.4, z: 11.6, repeat: 'x', size: 5.2, height: 10, facade: 'slits', pattern: 'ashlar'},
      {height: 10, facade: 'blindArches', rows: 4, bays: 4, parapet: 'battlements', corners: 'pinnacles'},
    ],
    galilee: [{z: 16, size: [12, 4], height: 4, facade: 'arches', parapet: 'battlements'}],
  },
  features: [{type: 'tracery', on: 'nave', size: [4, 6.4], y: 4.8}],
});
