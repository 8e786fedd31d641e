import {createBuilding} from '@veduta/painter/models/archetypes';

export const palaisGarnier = createBuilding({
  palette: {wall: 0xe8d4ac, roof: 0x6cb09c},
  volumes: {
    foyer: [
      {z: 10, size: [28, 8], height: 4.6, facade: 'loggia', bays: 9},
      {height: 7, facade: 'pairedColumns', bays: 7},
      {height: 2.2, facade: 'oculi'},
      {height: 0.5, color: 'gold', roof: {type: 'hip', height: 1, size: [26, 6]}},
    ],
    pavilions: [
      {x: 11.8, z: 12, repeat: 'x', size: 5.4, height: 4.6, facade: 'loggia', bays: 1},
      {height: 7.6, facade: 'pairedColumns', bays: 1, roof: {type: 'barrel', height: 2, ridge: 'z', color: 'trim'}},
      {statue: 'figure', height: 5.6, hasWings: true, rightArm: 'raised', color: 'gold'},
    ],
    auditorium: [
      {z: -3, size: [24, 20], height: 12, facade: 'pedimented'},
      {z: 2, size: 15, sides: 20, height: 4.4, facade: 'oculi', roof: {type: 'dome', height: 4.6, ribs: 'gold'}},
      {size: 3.4, height: 0.8, color: 'gold', roof: {type: 'bellDome', height: 2, color: 'gold'}},
    ],
    flyTower: [
      {z: -11, size: [21, 8], height: 21, facade: 'windows', roof: {type: 'pediment', height: 4.6, ridge: 'z'}},
      {z: 3, statue: 'figure', height: 4, leftArm: 'raised', rightArm: 'raised', color: 'copper'},
    ],
    rotundas: [{x: 12.6, z: -2, repeat: 'x', size: 7, sides: 12, height: 11, facade: 'pilasters', rows: 2, roof: {type: 'dome', height: 3}}],
  },
});
