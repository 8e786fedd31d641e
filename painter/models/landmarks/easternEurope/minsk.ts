import {createBuilding} from '@veduta/painter/models/archetypes';

export const nationalLibrary = createBuilding({
  floodlight: 0x88b8ff,
  palette: {wall: 0xd8dce0, glass: 0x5890c0, material: 'metal'},
  volumes: {
    library: [
      {size: 32, plan: 'round', height: 2.4, tiers: 2, shrink: 0.8, facade: 'ribbons'},
      {size: 9, sides: 4, height: 2},
      {size: 10, chamfer: 2.8, height: 6.4, taper: 2.2, facade: 'curtainWall'},
      {size: 22, sides: 8, height: 9, facade: 'diagrid', rows: 2},
      {height: 6.4, taper: 0.45, facade: 'curtainWall'},
    ],
  },
});

export const cityGates = createBuilding({
  palette: {wall: 0xe4c8a0},
  volumes: {
    wings: [{x: 16, repeat: 'x', size: [9, 8], height: 11, facade: 'windows', roof: {type: 'hip', height: 1.6}}],
    towers: [
      {x: 8.4, repeat: 'x', size: 8.6, height: 18, facade: 'windows', corners: 'statues'},
      {size: 6, height: 5, facade: 'clocks', corners: 'pinnacles'},
      {size: 4, sides: 8, height: 3, facade: 'belfry', parapet: 'pinnacles'},
    ],
  },
});
