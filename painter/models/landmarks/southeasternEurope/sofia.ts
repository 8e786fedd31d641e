import {createBuilding} from '@veduta/painter/models/archetypes';

export const alexanderNevskyCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xeee8d8, roof: 0x78b8a0},
  volumes: {
    aisles: [{size: [19, 26], height: 6, facade: 'arches', roof: {type: 'hip', height: 2}}],
    nave: [{size: [9, 24], height: 11, facade: 'arches', rows: 2, roof: {type: 'barrel', height: 4}}],
    transept: [{z: -3, size: [15, 9], height: 12, roof: {type: 'barrel', height: 4}}],
    apses: [{x: 8, z: -3, repeat: 'x', size: 9, sides: 12, height: 9.4, facade: 'arches', rows: 2, roof: {type: 'dome', height: 4}}],
    chapels: [{x: 7, z: 7, repeat: 'x', size: 5, sides: 12, height: 8.6, facade: 'arches', rows: 3, roof: {type: 'dome', height: 2.4}}],
    dome: [{y: 14, z: -3, size: 10.6, sides: 16, height: 5, facade: 'arches', roof: {type: 'dome', height: 5, color: 'gold'}, finial: 'cross'}],
    belfry: [
      {z: 13, size: [10, 6], height: 6, facade: 'loggia', bays: 3},
      {size: 5.6, height: 10, facade: 'arches', bays: 1},
      {size: 5, sides: 8, height: 5, facade: 'belfry', roof: {type: 'dome', height: 3.2, color: 'gold'}, finial: 'cross'},
    ],
  },
});

export const nationalTheater = createBuilding({
  palette: {wall: 0xcc6854, trim: 0xfaf4e8, material: 'plaster'},
  volumes: {
    hall: [{size: [24, 16], height: 10, facade: 'pedimented', roof: {type: 'hip', height: 3}}],
    towers: [
      {x: 9, z: 4, repeat: 'x', size: 4.6, height: 15, pattern: 'quoins', facade: 'slits'},
      {statue: 'quadriga', height: 3.4},
    ],
    flyTower: [{z: -4, size: [12, 9], height: 16, roof: {type: 'pediment', height: 2.6, ridge: 'z'}}],
    pool: [{z: 17, size: [8, 7], height: 0.6, facade: 'basin', color: 'trim'}],
  },
  features: [{type: 'portico', on: 'hall', size: [14, 9], columns: 6, y: 1}],
});
