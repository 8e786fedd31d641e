import {createBuilding} from '@veduta/painter/models/archetypes';

export const poestlingberg = createBuilding({
  isSacred: true,
  hill: {height: 12, cover: 'forest', summitRadius: 13},
  palette: {wall: 0xf4dcb0, trim: 0xfaf4e8, roof: 0x687078, material: 'plaster'},
  volumes: {
    nave: [{size: [9, 14], height: 9, facade: 'pilasters', roof: {type: 'dutchGable', height: 4.4, color: 0xb06048}}],
    transept: [{z: -3, size: [15, 6], height: 8.8, facade: 'arches', roof: {type: 'hip', height: 4, color: 0xb06048}}],
    towers: [
      {x: 5, z: 6, repeat: 'x', size: 4, height: 11, facade: 'pilasters', rows: 2, bays: 1},
      {height: 4.4, facade: 'belfry', bays: 1},
      {size: 3.6, height: 2.6, facade: 'clocks', roof: {type: 'helm', height: 6.6, sides: 8}, finial: 'cross'},
    ],
  },
  features: [{type: 'portal', on: 'nave', size: [2.4, 4], z: 0.3}],
});

export const lentos = createBuilding({
  site: 'waterfront',
  floodlight: 0xff70d0,
  palette: {wall: 0x9098b0, glass: 0x708cac, material: 'gloss'},
  volumes: {
    foyer: [{x: -14, size: [12, 11], height: 5.6, facade: 'curtainWall'}],
    pier: [{x: 17, size: [6, 11], height: 5.6, facade: 'curtainWall'}],
    galleries: [{y: 5.6, size: [40, 11], height: 5, facade: 'curtainWall'}],
    skylights: [{on: 'galleries', x: -16, row: {count: 9, step: [4, 0, 0]}, size: [3, 8], height: 0.3, color: 'glass'}],
  },
});
