import {createBuilding} from '@veduta/painter/models/archetypes';

export const dancingHouse = createBuilding({
  yaws: [0],
  palette: {wall: 0xe8dcc4, glass: 0x8cbcc4, material: 'concrete'},
  volumes: {
    riverWing: [{x: 5, z: -6, size: [13, 11], height: 21, facade: 'windows'}],
    stoneTower: [
      {x: 4, z: 2, size: 2.4, plan: 'round', height: 4},
      {size: 8, height: 20, taper: 1.2, facade: 'windows', bays: 9},
      {size: 6.4, sides: 12, height: 0.4, roof: {type: 'bulbousDome', height: 5, isOpenwork: true, ribs: 'steel'}},
    ],
    glassTower: [
      {x: -6, z: 2, size: 8, sides: 8, height: 4.5, facade: 'stilts'},
      {size: 10, plan: 'round', height: 10, taper: 0.48, shift: [2.6, 0], twist: 20, facade: 'curtainWall'},
      {height: 9, taper: 1.6, shift: [-1, 0], twist: 20, facade: 'curtainWall'},
    ],
  },
});
