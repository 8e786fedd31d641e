import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const saturnRocket = createBuilding({
  palette: {wall: 0xfafaf8, accent: 0x30343c, roof: 0xc0c8d0, material: 'metal'},
  volumes: {
    hall: [{x: 12, z: -5, size: [20, 10], height: 7, facade: 'curtainWall', roof: {type: 'barrel', height: 2}}],
    rocket: [
      {size: 5, height: 2.4, facade: 'stilts', color: 'accent'},
      {size: 6, plan: 'round', height: 5, pattern: 'flutes', stripeCount: 8},
      {height: 8},
      {height: 3.4, pattern: 'flutes', stripeCount: 8},
      {height: 11},
      {height: 1.2, color: 'accent'},
      {height: 3.6, taper: 0.66, pattern: 'flutes', stripeCount: 8},
      {height: 7},
      {height: 1, color: 'accent'},
      {height: 4.6, taper: 0.58},
      {height: 2.6, color: 'steel'},
      {height: 2, taper: 0.2},
      {size: 0.45, height: 4.4},
    ],
    fins: [{y: 2.4, repeat: 4, outline: listPoints([-0.1, 0], [5.2, 0], [5.2, 1.2], [2.8, 4.4]), depth: 0.4}],
  },
});
