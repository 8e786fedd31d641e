import {createBuilding} from '@veduta/painter/models/archetypes';

export const yachthouse = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf4f4f0, accent: 0xd03038, glass: 0x5888b0, material: 'gloss'},
  volumes: {
    podium: [{size: [28, 14], plan: 'rounded', height: 6, facade: 'curtainWall'}],
    towers: [
      {on: 'podium', x: 7, repeat: 'x', size: [8, 10], plan: 'rounded', height: 58, facade: 'curtainWall'},
      {height: 4, slope: -4, taper: 0.9},
    ],
    redFins: [{on: 'podium', x: 4.6, z: 5, repeat: 'x', size: [0.9, 0.8], height: 62, color: 'accent'}],
  },
});

export const cristoLuz = createBuilding({
  isSacred: true,
  hill: {height: 12, cover: 'forest', summitRadius: 9},
  palette: {wall: 0xf8f8f4, accent: 0xf8d060, material: 'concrete'},
  volumes: {
    monument: [
      {size: 10, plan: 'round', height: 3.4, facade: 'curtainWall', parapet: 'gallery'},
      {statue: 'figure', height: 22, color: 'white', rightArm: 'outstretched', leftArm: 'bent'},
    ],
    sunDisk: [{x: 4.6, y: 23, pitch: 90, size: 6.4, plan: 'round', height: 0.9, color: 'neon'}],
  },
});
