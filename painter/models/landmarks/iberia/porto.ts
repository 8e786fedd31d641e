import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const domLuisBridge = createBridge({
  site: 'gorge',
  length: [42, 52],
  deck: {height: 16, width: 4.4},
  palette: {wall: 0xc4b8a4, accent: 0x6c7c94},
  structure: {type: 'arch', ribs: 'trussed', coverage: 0.9},
  hasLowerDeck: true,
});

export const clerigosTower = createBuilding({
  isSacred: true,
  palette: {wall: 0xc4b8a0, roof: 0xc86c44},
  volumes: {
    church: [{z: -12, size: [10, 19], chamfer: 2.6, height: 10, color: 0xf2ecdc, facade: 'pedimented', parapet: 'urns', roof: {type: 'hip', height: 3}}],
    tower: [
      {size: 6.4, chamfer: 0.9, height: 8, tiers: 2, facade: 'niches', bays: 1, rows: 1, pattern: 'ashlar'},
      {height: 6.6, facade: 'belfry', bays: 1},
      {size: 5.8, height: 5, facade: 'clocks', parapet: 'urns'},
      {size: 4.2, height: 7, facade: 'belfry', bays: 1, parapet: 'urns'},
      {size: 3, height: 2, roof: {type: 'onionDome', height: 4, color: 'wall'}, finial: 'cross'},
    ],
  },
});
