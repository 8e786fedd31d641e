import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  hill: {height: 8, cover: 'forest', summitRadius: 17},
  palette: {wall: 0xfaf6ee, roof: 0xd45c3c, material: 'plaster'},
  volumes: {
    palace: [{size: [22, 20], thickness: 5, height: 10, facade: 'windows', roof: {type: 'hip', height: 3}}],
    towers: [{x: 9.4, z: 8.4, repeat: 'xz', size: 3.8, height: 15, facade: 'windows', roof: {type: 'concave', height: 5}, finial: 'ball'}],
  },
});

export const snpBridge = createBridge({
  palette: {wall: 0xc0c4c4, accent: 0xb8c4c8, material: 'metal'},
  length: [48, 52],
  structure: {type: 'cableStayed', height: 22, at: [-0.26], lean: 15},
  buildings: [
    {
      at: [-0.26],
      volume: [
        {x: -5.8, y: 20.6, size: 5, plan: 'round', height: 1.4, taper: 2.2},
        {height: 1.6, facade: 'ribbons', rows: 1, roof: {type: 'dome', height: 1.4, color: 'accent'}},
      ],
    },
  ],
});

export const blueChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xa4d0f0, trim: 0xffffff, accent: 0xffffff, roof: 0x4888d0, material: 'plaster'},
  volumes: {
    nave: [{size: [11, 20], height: 8, facade: 'arches', roof: {type: 'dutchGable', height: 6, ridge: 'z'}}],
    transept: [{z: -2, size: [15, 7], height: 7.6, facade: 'oculi', roof: {type: 'dutchGable', height: 4.4}}],
    tower: [
      {x: -3, z: 10, size: 5, plan: 'round', height: 16, facade: 'slits', pattern: 'stripes'},
      {height: 4, facade: 'belfry'},
      {height: 2.6, facade: 'oculi', roof: {type: 'bellDome', height: 4.4}, finial: 'cross'},
    ],
  },
});
