import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const tramwayGasStation = createBuilding({
  apron: 'garden',
  palette: {wall: 0xdcc4a0, roof: 0xfaf8f4, material: 'concrete'},
  volumes: {
    pavilion: [{z: -4, size: [20, 7], height: 4.6, facade: 'curtainWall'}],
    canopy: [{y: 6, pitch: -13, plan: listPoints([-19, -8], [19, -8], [0, 16]), height: 0.5, color: 'roof'}],
    posts: [{x: 3, z: 7, repeat: 'x', size: 0.5, height: 7.6, color: 'steel'}],
    walls: [{x: 14, z: -5, repeat: 'x', size: [8, 1], height: 4.2, pattern: 'ashlar'}],
    palms: [{x: -15, z: -12, row: {count: 4, step: [10, 0, 0]}, part: 'palm', height: 17, size: 6.4}],
  },
});

export const aerialTramway = createMountain({
  cover: 'dry',
  rock: 0xa89484,
  treeLine: 7,
  snowLine: 33,
  cableway: {from: [8, 2, 20], to: [-8, 32, 1]},
  masses: [{skyline: listPoints([-43, 0], [-30, 15], [-18, 26], [-6, 33], [5, 40], [13, 34], [24, 22], [34, 10], [43, 0]), depth: 40, roughness: 1.3}],
});
