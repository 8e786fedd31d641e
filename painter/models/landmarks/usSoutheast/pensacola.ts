import {createBuilding, createLighthouse, listPoints} from '@veduta/painter/models/archetypes';

export const beachBallTower = createBuilding({
  apron: 'round',
  palette: {wall: 0xf8f8f4, accent: 0xf07830, material: 'gloss'},
  volumes: {
    stem: [{profile: listPoints([4, 0], [2, 4], [1.7, 16], [3.4, 20]), isSmooth: true}],
    ball: [{y: 18.6, profile: listPoints([0, 0], [5, 2], [7.4, 7.2], [5, 12.6], [0, 14.6]), isSmooth: true, pattern: 'flutes', stripeCount: 8}],
    cap: [{y: 32.4, size: 4.6, plan: 'round', height: 0.3, color: 0x3888d8, roof: {type: 'dome', height: 0.7, color: 0x3888d8}}],
    palms: [{x: 8, z: 3, repeat: 'x', part: 'palm', height: 10, size: 7}],
  },
});

export const lighthouse = createLighthouse({
  lanternColor: 0x30343c,
  palette: {wall: 0xf8f6f0, roof: 0xb84c3c},
  base: {size: 7.6, plan: 'round', height: 12, taper: 0.86},
  shaft: {size: 6.5, height: 24, taper: 0.7, color: 0x383c44},
  volumes: {
    keepersHouse: [{x: 10, size: [11, 8], height: 6, facade: 'colonnade', rows: 2, roof: {type: 'hip', height: 2.6}}],
  },
});
