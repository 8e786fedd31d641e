import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import type {Volume} from '@veduta/painter/models/archetypes/volumes/stageSpec';

function createChapel(x: number, z: number, height: number, color: number, pattern: 'spiral' | 'checker' | 'flutes'): Volume<never> {
  return [
    {x, z, size: 5.6, sides: 8, height, facade: 'blindArches', rows: 2, parapet: 'gables'},
    {size: 3.6, height: 3.6, facade: 'arches'},
    {plan: 'round', height: 0.3, roof: {type: 'onionDome', size: 4.8, height: 6.6, color, pattern, stripeCount: 10}, finial: 'cross'},
  ];
}

export const stBasilsCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xc8583c, trim: 0xf6ecd8, accent: 0xf8ecc8, roof: 0x489870, material: 'brick'},
  volumes: {
    gallery: [{size: 25, chamfer: 4, height: 4.4, facade: 'loggia', roof: {type: 'pyramid', height: 2}}],
    tentTower: [
      {size: 7.6, sides: 8, height: 21, facade: 'arches', rows: 4, parapet: 'gables'},
      {size: 6, height: 2},
      {height: 10, taper: 0.28, pattern: 'mosaic'},
      {height: 1.6, roof: {type: 'onionDome', size: 2.4, height: 3.4, color: 'gold'}, finial: 'cross'},
    ],
    northChapel: createChapel(0, 9.4, 13, 0x3878d0, 'flutes'),
    westChapel: createChapel(9.4, 0, 14, 0xd03c34, 'checker'),
    eastChapel: createChapel(-9.4, 0, 14, 0x309860, 'spiral'),
    southChapel: createChapel(0, -9.4, 14, 0xd03c34, 'spiral'),
    northwestChapel: createChapel(7, 7, 8, 0x309860, 'spiral'),
    northeastChapel: createChapel(-7, 7, 8, 0xe0a028, 'checker'),
    southwestChapel: createChapel(7, -7, 8, 0x309860, 'checker'),
    southeastChapel: createChapel(-7, -7, 8, 0x309860, 'flutes'),
  },
});

export const spasskayaTower = createBuilding({
  palette: {wall: 0xc4543c, trim: 0xf4ecdc, roof: 0x488868, material: 'brick'},
  volumes: {
    wall: [{size: [38, 3], height: 7, parapet: 'battlements', hasCornice: false}],
    tower: [
      {z: 1, size: 9, height: 16, parapet: 'pinnacles'},
      {size: 6.4, height: 3.4, facade: 'belfry'},
      {height: 6, facade: 'clocks', corners: 'pinnacles'},
      {size: 4.4, sides: 8, height: 4, facade: 'belfry', roof: {type: 'spire', height: 9}},
    ],
    star: [{y: 38, z: 1, outline: listPoints([0, 0.8], [1.2, 0], [0.8, 1.4], [2, 2.3], [0.5, 2.3], [0, 3.8]), depth: 0.5, color: 0xf03030}],
    wallTowers: [
      {x: 17, repeat: 'x', size: 5, height: 10, parapet: 'battlements'},
      {size: 3.2, height: 2.4, facade: 'belfry', roof: {type: 'spire', height: 6}},
    ],
  },
  features: [
    {type: 'portal', on: 'tower', size: [4, 6]},
    {type: 'niche', on: 'tower', size: [2.2, 3.4], y: 8.5},
  ],
});

export const stateUniversity = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8d8bc},
  volumes: {
    wings: [{size: [40, 6], height: 11, facade: 'piers'}],
    shoulders: [{size: [18, 7], height: 20, facade: 'piers', corners: 'pinnacles'}],
    clockTowers: [
      {x: 17, z: 2, repeat: 'x', size: [6, 13], height: 12, facade: 'piers'},
      {size: 4.4, height: 4, facade: 'clocks', corners: 'pinnacles'},
    ],
    tower: [
      {size: 9, height: 27, facade: 'piers', corners: 'pinnacles'},
      {size: 6.4, height: 5, facade: 'piers', corners: 'pinnacles'},
      {size: 4, sides: 8, height: 4, facade: 'colonnade'},
      {size: 1.6, height: 11, taper: 0.15, color: 'gold', finial: 'star'},
    ],
  },
  features: [{type: 'portico', on: 'tower', size: [9, 5]}],
});
