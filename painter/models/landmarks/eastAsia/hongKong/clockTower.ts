import {createBuilding} from '@veduta/painter/models/archetypes';

export const clockTower = createBuilding({
  palette: {wall: 0xbc6448, trim: 0xece4d4, roof: 0xe0d8c8, material: 'brick'},
  volumes: {
    tower: [
      {size: 6.6, height: 2.4, color: 'trim'},
      {size: 6, height: 17, facade: 'slits', pattern: 'quoins'},
      {height: 5, facade: 'clocks', corners: 'urns'},
      {size: 4.8, sides: 8, height: 4, facade: 'belfry', color: 'trim'},
      {size: 3.6, height: 2.4, facade: 'arches', roof: {type: 'dome', height: 2.2}, finial: 'mast'},
    ],
    pool: [{z: 9, size: [6, 9], height: 0.7, facade: 'basin', color: 'trim'}],
    palms: [{x: 6, z: 4, repeat: 'x', row: {count: 3, step: [0, 0, 4]}, part: 'palm', height: 9}],
  },
});
