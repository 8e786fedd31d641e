import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const kunanyi = createMountain({
  cover: 'forest',
  treeLine: 19,
  rock: 0x9c8c80,
  palette: {wall: 0xf0f0ec, material: 'concrete'},
  masses: [{shape: 'rounded', skyline: listPoints([-44, 0], [-32, 17], [-20, 27], [-4, 29], [10, 30], [17, 26], [28, 13], [44, 0])}],
  volumes: {
    transmitter: [
      {x: 8, y: 27, size: 2.2, plan: 'round', height: 8},
      {size: 1.5, height: 6, taper: 0.6, finial: 'beacon'},
    ],
  },
});

export const wrestPoint = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xece8dc, material: 'concrete'},
  volumes: {
    podium: [{size: [26, 14], chamfer: 3, height: 4.6, facade: 'ribbons', roof: {type: 'slab', height: 0.4}}],
    tower: [
      {x: 3, size: 10, sides: 12, height: 28, facade: 'grid'},
      {size: 8, height: 1.4, taper: 1.5},
      {height: 2.6, facade: 'curtainWall'},
      {size: 12.6, height: 1},
      {size: 6, height: 2, finial: 'mast'},
    ],
  },
});
