import {createBuilding} from '@veduta/painter/models/archetypes';

export const queenMary = createBuilding({
  site: 'offshore',
  palette: {wall: 0xfaf8f0, accent: 0xe05430, material: 'metal'},
  volumes: {
    hull: [{size: [40, 7.4], plan: 'lens', height: 1.2, color: 0xb83830}, {height: 4, taper: 1.06, color: 0x383c48}, {height: 0.7}],
    decks: [
      {y: 5.9, size: [28, 5.4], plan: 'rounded', height: 1.8, facade: 'windows'},
      {size: [24, 4.6], height: 1.7, facade: 'windows'},
    ],
    funnels: [
      {x: -6.6, y: 9.4, row: {count: 3, step: [6.8, 0, 0]}, size: [3.2, 2.4], plan: 'round', height: 4, shift: [-0.4, 0], color: 'accent'},
      {height: 1.2, shift: [-0.1, 0], color: 'dark'},
    ],
    masts: [{x: 15, y: 5.9, repeat: 'x', size: 0.4, plan: 'round', height: 11, taper: 0.5, color: 0xc89860}],
    lifeboats: [{x: -9, y: 7.8, z: 2.8, repeat: 'z', row: {count: 7, step: [3, 0, 0]}, size: [2.2, 0.9], plan: 'lens', height: 0.7}],
  },
});

export const villaRiviera = createBuilding({
  palette: {wall: 0xece0c8, roof: 0x60a890},
  volumes: {
    wings: [{x: 7.4, z: 1.6, yaw: -22, repeat: 'x', size: [13, 8], height: 25, facade: 'windows', roof: {type: 'hip', height: 5.6, dormers: 1}}],
    tower: [
      {size: 8.6, sides: 8, height: 31, facade: 'windows', corners: 'pinnacles'},
      {size: 6.6, height: 3.4, facade: 'arches', roof: {type: 'spire', height: 9}, finial: 'spike'},
    ],
  },
});
