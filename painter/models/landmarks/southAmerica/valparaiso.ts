import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const artilleriaFunicular = createBuilding({
  yaws: [0],
  palette: {wall: 0xf4cc58, roof: 0xb85040, trim: 0xfcf8ec, material: 'wood'},
  volumes: {
    hillside: [{outline: listPoints([-20, 0], [16, 0], [-7, 15], [-20, 15]), depth: 20, facade: 'woods'}],
    rails: [{z: 2.4, row: {count: 4, step: [0, 0, 2]}, path: listPoints([16, 0.4, 0], [-7, 15.4, 0]), thickness: 0.4, color: 'dark'}],
    upperCar: [
      {x: -1, y: 10.4, z: 3.4, size: [4.4, 3], height: 2.4, color: 0xd84838},
      {height: 2, facade: 'windows', roof: {type: 'barrel', height: 0.7}},
    ],
    lowerCar: [
      {x: 9, y: 4, z: 7.4, size: [4.4, 3], height: 2.4, color: 0x48a078},
      {height: 2, facade: 'windows', roof: {type: 'barrel', height: 0.7}},
    ],
    upperStation: [{x: -12, y: 15, z: 5, size: [9, 8], height: 5.4, facade: 'windows', roof: {type: 'gable', height: 2.6}, flag: 'CL'}],
    blueHouse: [{x: -9, y: 12, z: -5, size: [9, 7], height: 11, facade: 'windows', color: 0x58a0d8, roof: {type: 'gable', height: 3.6}}],
    pinkHouse: [{x: 1, y: 6, z: -5, size: 7, height: 9, facade: 'windows', color: 0xec88a0, roof: {type: 'hip', height: 2}}],
    greenHouse: [{x: 10, z: -5, size: 7, height: 9, facade: 'windows', color: 0x68c0a0, roof: {type: 'hip', height: 2}}],
  },
});

export const navyBuilding = createBuilding({
  palette: {wall: 0xa8c0d8, trim: 0xfcfaf4, roof: 0x606878},
  volumes: {
    palace: [
      {size: [32, 12], height: 4, pattern: 'rusticated', facade: 'arches'},
      {height: 8, facade: 'pedimented', roof: {type: 'mansard', height: 4}},
    ],
    pavilions: [{x: 13.6, z: 1, repeat: 'x', size: [6.4, 12], height: 12.6, facade: 'pedimented', pattern: 'quoins', roof: {type: 'pavilion', height: 5.6}}],
    tower: [
      {z: 4.6, size: 6.4, height: 15, facade: 'arches', rows: 3},
      {size: 4.8, height: 4, facade: 'clocks', roof: {type: 'pavilion', height: 4}, finial: 'lantern'},
    ],
  },
});
