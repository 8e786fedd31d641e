import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const uluru = createMountain({
  isSacred: true,
  cover: 'dry',
  treeLine: 0,
  rock: 0xd0643c,
  masses: [{shape: 'mesa', depth: 36, roughness: 0.5, skyline: listPoints([-42, 0], [-38, 12], [-32, 20], [-20, 23], [0, 24], [18, 23], [30, 20], [37, 12], [42, 0])}],
});
