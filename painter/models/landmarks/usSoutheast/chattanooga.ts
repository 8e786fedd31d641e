import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const tennesseeAquarium = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xc88868, accent: 0xe0c8a8, glass: 0x78b4c8, material: 'concrete'},
  volumes: {
    hall: [{size: [24, 17], height: 13, pattern: 'stripes'}],
    tallPeaks: [{x: -6, y: 13, z: -3.6, row: {count: 2, step: [12, 0, 0]}, size: [11.6, 9.4], height: 12, taper: 0, shift: [3, 0], facade: 'curtainWall'}],
    frontPeaks: [{x: -6, y: 13, z: 4.6, row: {count: 2, step: [12, 0, 0]}, size: [11.6, 7.4], height: 8, taper: 0, shift: [-3, 0], facade: 'curtainWall'}],
  },
  features: [{type: 'portal', on: 'hall', size: [6, 6]}],
});

export const walnutStreetBridge = createBridge({
  isFootbridge: true,
  palette: {wall: 0xc0b094, accent: 0x68a8dc},
  structure: {type: 'truss', height: 6.4, profile: 'camelback', count: 4},
});
