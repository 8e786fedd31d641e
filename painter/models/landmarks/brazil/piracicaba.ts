import {createBuilding} from '@veduta/painter/models/archetypes';

export const centralSugarMill = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xc07450, trim: 0xd8a078, roof: 0x98705c, material: 'brick'},
  volumes: {
    sheds: [{x: -13, row: {count: 3, step: [10, 0, 0]}, size: [10, 16], height: 7.4, facade: 'arches', rows: 2, roof: {type: 'gable', height: 3.4, ridge: 'z'}}],
    distillery: [{x: 16, size: [8, 14], height: 13, facade: 'arches', rows: 3, roof: {type: 'gable', height: 3, ridge: 'z'}}],
    chimney: [
      {x: 5, z: -11, size: 3.8, height: 5},
      {size: 3, plan: 'round', height: 24, taper: 0.62},
    ],
  },
});
