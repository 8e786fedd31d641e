import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const sanFelipeDeNeri = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xcc9c6c, trim: 0xfcf8f0, roof: 0xa8acb0, material: 'plaster', arch: 'pointed'},
  volumes: {
    nave: [{size: [12, 22], height: 9, roof: {type: 'gable', height: 3.4}}],
    towers: [
      {x: 4.8, z: 10, repeat: 'x', size: 4.2, height: 11.6},
      {size: 3.6, height: 4, facade: 'belfry', bays: 2, color: 'trim', parapet: 'gables', corners: 'pinnacles'},
      {size: 2.2, height: 1.6, color: 'trim', roof: {type: 'spire', height: 3.4, color: 'trim'}, finial: 'cross'},
    ],
    rectory: [{x: 13, z: 5, size: [14, 8], height: 4.6, facade: 'windows', roof: {type: 'hip', height: 2.6}}],
    courtyardWall: [{z: 16, size: [26, 0.9], height: 1.8, hasCornice: false}],
    gateway: [{z: 16, size: [5, 1.2], height: 4.4, facade: 'gate'}],
  },
  features: [
    {type: 'portal', on: 'nave', size: [2.8, 4.4]},
    {type: 'clock', on: 'nave', size: 2.2, y: 8},
  ],
});

export const sandiaPeak = createMountain({
  cover: 'forest',
  rock: 0xc89c90,
  treeLine: 9,
  cableway: {from: [-18, 3, 17], to: [4, 30, 0]},
  masses: [{skyline: listPoints([-44, 0], [-34, 16], [-24, 26], [-14, 30], [-4, 29], [6, 30], [16, 25], [26, 22], [35, 12], [44, 0]), depth: 38, roughness: 1.3}],
});
