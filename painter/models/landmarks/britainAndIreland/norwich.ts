import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xe4d4b0, roof: 0x98a4ac},
  volumes: {
    aisles: [{size: [36, 11], height: 6.4, facade: 'arches', rows: 2, roof: {type: 'hip', height: 2}}],
    nave: [{size: [36.4, 6], height: 11, facade: 'arches', rows: 3, corners: 'pinnacles', roof: {type: 'gable', height: 3}}],
    transept: [{x: 7, size: [6, 20], height: 10.8, facade: 'arches', rows: 3, corners: 'pinnacles', roof: {type: 'gable', height: 3}}],
    apse: [{x: 18, size: 8, sides: 10, height: 12, facade: 'lancets', roof: {type: 'pyramid', height: 2}}],
    tower: [
      {x: 7, y: 11, size: 6.2, height: 9, facade: 'blindArches', rows: 2, bays: 5},
      {
        height: 4,
        facade: 'oculi',
        rows: 2,
        bays: 5,
        parapet: 'battlements',
        corners: 'pinnacles',
        roof: {type: 'spire', height: 19, size: 4.8, sides: 8, color: 'wall'},
        finial: 'spike',
      },
    ],
    cloister: [{x: -5, z: 12, size: [17, 14], thickness: 2.6, height: 4, facade: 'loggia', roof: {type: 'gable', height: 1}}],
    garth: [{x: -5, z: 12, size: [13, 10], height: 0.3, color: 'lawn', hasCornice: false}],
  },
});

export const castle = createBuilding({
  hill: {height: 7, cover: 'grass', summitRadius: 15},
  palette: {wall: 0xe8d8b4},
  volumes: {
    keep: [
      {size: [19, 18], height: 4, pattern: 'ashlar'},
      {height: 11, facade: 'blindArches', rows: 3, bays: 12, parapet: 'battlements', flag: 'GB'},
    ],
  },
  features: [{type: 'panel', on: 'keep', size: [1, 14.6], x: [-8.6, -4.5, 0, 4.5, 8.6], z: 0.2, faces: 'all'}],
});
