import {createBridge, createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const mainStreetBridge = createBridge({
  floodlight: 0x6090ff,
  palette: {wall: 0xd0c8b8, accent: 0x3c8ce0},
  structure: {type: 'lift', height: 18, coverage: 0.44},
});

export const independentSquare = createBuilding({
  palette: {wall: 0xe8e4dc, glass: 0x48709c, material: 'concrete'},
  volumes: {
    tower: [
      {size: [23, 20], height: 11, taper: 0.6, bulge: -0.1, facade: 'curtainWall'},
      {height: 31, facade: 'curtainWall'},
      {size: [14.4, 12.6], height: 3.4},
    ],
    cornerPiers: [{repeat: 'xz', path: listPoints([11.5, 0, 10], [8.2, 5.6, 7.2], [6.9, 12, 6], [6.9, 43, 6]), thickness: 1.2}],
  },
});
