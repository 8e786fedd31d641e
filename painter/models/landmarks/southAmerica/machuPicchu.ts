import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const citadel = createMountain({
  isSacred: true,
  cover: 'forest',
  rock: 0x6c8c68,
  treeLine: 34,
  palette: {wall: 0xb8b4a4, material: 'concrete'},
  masses: [{shape: 'horn', skyline: listPoints([-42, 0], [-30, 12], [-21, 22], [-14, 15], [-4, 17], [3, 33], [9, 44], [14, 41], [20, 26], [30, 14], [42, 0]), depth: 32}],
  volumes: {
    terraces: [{x: -3, z: 11, size: [50, 22], plan: 'rounded', height: 1.1, tiers: 7, shrink: 0.91, facade: 'rampart', roof: {type: 'slab', height: 0.9, color: 'lawn'}}],
    upperHouses: [{x: -15, y: 14, z: 8.6, row: {count: 6, step: [4.8, 0, 0]}, size: [3.4, 3], height: 2.2, facade: 'slits', roof: {type: 'gable', height: 2, color: 0xb89c60}}],
    ruins: [{x: -14, y: 14, z: 14, row: {count: 5, step: [5.4, 0, 0]}, size: [4.2, 3.4], thickness: 0.5, height: 1.8}],
  },
});
