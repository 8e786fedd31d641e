import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const sanFelipeDeNeri = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xd49c68, trim: 0xfcf4e4, accent: 0x48a0a8, roof: 0x9c6454, material: 'plaster', arch: 'pointed'},
  volumes: {
    nave: [{size: [12, 20], height: 9, facade: 'arches', bays: 3, roof: {type: 'gable', height: 3.4}}],
    buttresses: [{x: 6.4, z: -8, repeat: 'x', row: {count: 3, step: [0, 0, 6]}, size: [2, 1.4], height: 7, taper: 0.6, hasCornice: false}],
    front: [{z: 10.2, size: [6, 1.2], height: 10.4, roof: {type: 'dutchGable', height: 3, ridge: 'z'}, finial: 'cross'}],
    towers: [
      {x: 4.9, z: 9.4, repeat: 'x', size: 4.4, height: 6, taper: 0.94, facade: 'shuttered', bays: 1, rows: 1},
      {height: 5.6, facade: 'arches', bays: 1},
      {size: 3.7, height: 4, facade: 'belfry', bays: 2, color: 0xf0dcb8, parapet: 'gables', corners: 'pinnacles'},
      {size: 2.3, height: 2, facade: 'belfry', bays: 1, color: 0xf0dcb8, roof: {type: 'spire', height: 3.6}, finial: 'cross'},
    ],
    rectory: [{x: 11.6, z: 4, size: [10, 8], height: 5, facade: 'shuttered', roof: {type: 'hip', height: 3, dormers: 1}}],
    veranda: [{x: 12, z: 9, size: [9, 2.4], height: 3, facade: 'columns', roof: {type: 'hip', height: 0.8}}],
    courtyardWall: [{x: 7, z: 15, repeat: 'x', size: [9, 0.9], height: 1.1, parapet: 'balustrade'}],
    gateway: [{z: 15, size: [5, 1.2], height: 4, facade: 'gate', roof: {type: 'steppedGable', height: 1.2, ridge: 'z'}}],
    cottonwood: [{x: -10, z: 10, part: 'tree', height: 8}],
  },
  features: [
    {type: 'portal', on: 'front', size: [3, 4.6]},
    {type: 'archedWindow', on: 'front', size: [1.6, 2.4], y: 5.2},
    {type: 'clock', on: 'front', size: 2, y: 9},
  ],
});

export const sandiaPeak = createMountain({
  cover: 'forest',
  rock: 0xc89c90,
  treeLine: 9,
  cableway: {from: [-18, 3, 17], to: [4, 30, 0]},
  masses: [{skyline: listPoints([-44, 0], [-34, 16], [-24, 26], [-14, 30], [-4, 29], [6, 30], [16, 25], [26, 22], [35, 12], [44, 0]), depth: 38, roughness: 1.3}],
});
