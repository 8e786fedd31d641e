import {createBuilding} from '@veduta/painter/models/archetypes';

export const castleTower = createBuilding({
  apron: 'round',
  palette: {wall: 0xf8f0dc, trim: 0xd8b888},
  volumes: {
    tower: [
      {size: 13, sides: 12, height: 3.6, facade: 'arches'},
      {size: 9.6, sides: 6, height: 14, facade: 'slits'},
      {size: 11.4, sides: 12, height: 6, facade: 'blindArches'},
      {size: 12, height: 2.4, facade: 'windows', parapet: 'battlements'},
      {size: 4, height: 3, finial: 'mast'},
    ],
  },
});

export const railwayStation = createBuilding({
  palette: {wall: 0xc06848, trim: 0xf0e0c0, roof: 0x787c80, material: 'brick'},
  volumes: {
    wings: [{size: [38, 8], height: 5, facade: 'arches', roof: {type: 'gable', height: 2.6}}],
    pavilions: [{x: 9, repeat: 'x', size: [9, 10], height: 8.6, facade: 'arches', rows: 2, pattern: 'quoins', roof: {type: 'gable', height: 3.4, ridge: 'z'}}],
    tower: [
      {z: 3, size: 5, height: 14, facade: 'arches', rows: 3, bays: 1, pattern: 'quoins'},
      {height: 4, facade: 'clocks', roof: {type: 'pavilion', height: 5}, finial: 'spike'},
    ],
  },
});
