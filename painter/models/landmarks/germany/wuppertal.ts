import {createBuilding} from '@veduta/painter/models/archetypes';

export const suspensionRailway = createBuilding({
  site: 'offshore',
  maxHiddenFraction: 0.1,
  palette: {wall: 0x84b898, accent: 0x60b0e8, material: 'metal'},
  volumes: {
    legs: [{x: 16, z: 8, repeat: 'xz', size: 1.2, height: 18, taper: 1.6, shift: [0, -5], facade: 'lattice', rows: 7}],
    crossbeams: [{x: 16, y: 17, repeat: 'x', size: [1.6, 8], height: 1.6}],
    girder: [{x: 20, y: 17, roll: 90, size: [2.4, 3.4], height: 40, facade: 'lattice', rows: 13}],
    cars: [
      {x: 5.8, y: 9, z: 1.6, repeat: 'x', size: [11.2, 3.2], plan: 'rounded', height: 1.2, color: 'accent'},
      {height: 0.3, color: 'white'},
      {height: 2.3, facade: 'curtainWall'},
      {height: 0.7, taper: 0.88, color: 'accent'},
    ],
    bogies: [{on: 'cars', x: 3.2, repeat: 'x', size: [1.2, 0.7], height: 2.8, color: 'dark'}],
    footings: [{x: 16, z: 8, repeat: 'xz', size: 3.4, height: 2, taper: 0.8, facade: 'rampart', color: 'granite'}],
  },
});
