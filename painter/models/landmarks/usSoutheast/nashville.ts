import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const commerceTower = createBuilding({
  floodlight: 0xb8ccff,
  palette: {wall: 0xc8aca0, glass: 0x3c6494, trim: 0xdce0e6, material: 'concrete'},
  volumes: {
    shaft: [
      {size: [20, 12], chamfer: 2, height: 8, facade: 'piers'},
      {size: [18, 10], chamfer: 1.5, height: 24, facade: 'windows'},
      {size: [16.4, 8.6], chamfer: 1.5, height: 5, facade: 'windows'},
    ],
    glassBay: [{size: [10.5, 11.4], height: 37, facade: 'curtainWall'}],
    glassRoof: [{y: 37, size: [13, 10.6], height: 0, color: 'glass', roof: {type: 'gable', height: 10, color: 'glass'}}],
    crown: [{y: 45, outline: listPoints([6.4, 0], [6.4, 7], [5, 4.8], [2.8, 3.6], [0, 3.2]), depth: 1.6, color: 'glass'}],
    spires: [
      {x: 7.4, y: 30, repeat: 'x', size: [3, 5], height: 15, facade: 'curtainWall'},
      {size: [2.4, 3], height: 7, color: 'trim'},
      {size: 1.6, height: 2, color: 'trim', roof: {type: 'spire', height: 9, color: 'trim'}, finial: 'mast'},
    ],
  },
});

export const parthenon = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd8b888, trim: 0xe0c498, roof: 0xc8b8a0, accent: 0xb05c48},
  volumes: {
    stylobate: [{size: [22, 34], height: 1.6, taper: 0.92, facade: 'steps', rows: 3}],
    temple: [
      {y: 1.6, size: [19, 30], height: 9, facade: 'colonnade', bays: 8},
      {height: 1.6, pattern: 'panels', roof: {type: 'pediment', height: 3.4, ridge: 'z'}},
    ],
  },
});
