import {createBuilding} from '@veduta/painter/models/archetypes';

export const palaceOfFineArts = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe4c498, trim: 0xdca888, roof: 0xf0c8a0},
  volumes: {
    rotunda: [
      {size: 16, sides: 8, height: 12, facade: 'arcade'},
      {size: 16.4, height: 4, facade: 'niches', rows: 1},
      {size: 14, sides: 16, height: 1, roof: {type: 'dome', height: 5.6}},
    ],
    pairedColumns: [
      {yaw: 22.5, x: 3.5, z: 8.4, repeat: 8, size: [2.2, 1.4], height: 11, facade: 'columns'},
      {statue: 'figure', height: 3.4, color: 'wall'},
    ],
    peristyles: [{x: 14, z: -3, yaw: -28, repeat: 'x', size: [12, 3], height: 8, facade: 'columns'}, {height: 1.6}],
    peristyleEnds: [
      {x: 19, z: 0, yaw: -28, repeat: 'x', size: 4, height: 9, facade: 'columns'},
      {height: 2.6, corners: 'statues'},
    ],
    lagoon: [{z: 14, size: [28, 9], plan: 'round', height: 0.5, facade: 'basin'}],
  },
});
