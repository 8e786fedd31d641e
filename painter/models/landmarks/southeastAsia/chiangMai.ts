import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const doiSuthep = createBuilding({
  isSacred: true,
  hill: {height: 10, cover: 'forest', summitRadius: 15},
  palette: {wall: 0xf6ecd8, roof: 0xb85434, accent: 0xe0a838},
  volumes: {
    chedi: [
      {size: 10, plan: 'redented', height: 5, taper: 0.8, color: 'gold'},
      {size: 7, sides: 8, height: 1.3, tiers: 6, shrink: 0.82, color: 'gold'},
      {height: 0.4, color: 'gold', roof: {type: 'concave', height: 9, color: 'gold'}},
    ],
    halls: [{x: 10, repeat: 'x', size: [5.6, 11], height: 3.4, facade: 'colonnade', roof: {type: 'thai', height: 4.6}}],
    parasols: [{x: 5.4, z: 7, repeat: 'xz', profile: listPoints([0.2, 0], [0.2, 5], [1.7, 5], [1.6, 5.7], [0, 6.6]), color: 'gold'}],
  },
});

export const watChediLuang = createBuilding({
  isSacred: true,
  palette: {wall: 0xb88060, accent: 0x8c7c68, arch: 'pointed', material: 'brick'},
  volumes: {
    base: [{size: 27, height: 9, taper: 0.58, facade: 'steps', rows: 5}],
    chamber: [
      {on: 'base', size: 12.4, height: 9, pattern: 'speckle'},
      {size: 11, plan: 'redented', height: 4, taper: 0.7, slope: -4.4, pattern: 'speckle', hasCornice: false},
    ],
    stairs: [{x: 11, repeat: 4, outline: listPoints([-4, 0], [5.6, 0], [-3, 9.1], [-4, 9.1]), depth: 4, facade: 'steps', color: 0xc8bca4}],
  },
  features: [
    {type: 'portal', on: 'chamber', size: [5, 7.4], faces: 'all'},
    {type: 'statue', on: 'chamber', size: [2.2, 4], z: 0.4, faces: 'all', color: 'gold'},
  ],
});
