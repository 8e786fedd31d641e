import {createBuilding} from '@veduta/painter/models/archetypes';

export const trinityCollege = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd4d0c4, trim: 0xf0ece0, roof: 0x788490},
  volumes: {
    campanile: [
      {z: 5, size: 9.4, height: 9, facade: 'arcade', bays: 1, opening: [0.5, 0.8], corners: 'statues'},
      {size: 8, sides: 16, height: 2.4, taper: 0.78, facade: 'steps'},
      {size: 6, sides: 8, height: 8, facade: 'pilasters', color: 'trim', roof: {type: 'pointedDome', height: 4.6, sides: 16, color: 'wall', ribs: 'trim'}},
      {size: 1.8, height: 2.4, facade: 'belfry', roof: {type: 'dome', height: 1.2, color: 'wall'}, finial: 'cross'},
    ],
    rubrics: [{z: -10, size: [32, 5], height: 7, color: 0xb45c44, facade: 'windows', roof: {type: 'gable', height: 2.6}}],
    gables: [{x: -12, z: -9, row: {count: 4, step: [8, 0, 0]}, size: [4, 3.6], height: 7.2, color: 0xb45c44, facade: 'windows', roof: {type: 'dutchGable', height: 3, ridge: 'z'}}],
    trees: [{x: 11.6, z: -1, repeat: 'x', part: 'tree', height: 10}],
  },
});
