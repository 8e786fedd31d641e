import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const mayon = createMountain({
  cover: 'forest',
  rock: 0x887c80,
  treeLine: 14,
  masses: [{roughness: 0.4, profile: listPoints([0, 38], [1.6, 38], [10, 25], [22, 12], [33, 4], [43, 0])}],
});

export const cagsawaRuins = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0x908880, accent: 0x688858},
  volumes: {
    belfry: [
      {size: 8, height: 7, pattern: 'speckle'},
      {size: 7.2, sides: 8, height: 5.4, tiers: 2, shrink: 0.84, facade: 'belfry', bays: 8, pattern: 'speckle'},
      {height: 0.4, roof: {type: 'dome', height: 3, color: 'accent'}},
    ],
    buriedWalls: [{x: 10, size: [12, 8], thickness: 1.2, height: 2.4, slope: -2, pattern: 'speckle'}],
    palm: [{x: -8, part: 'palm', height: 10}],
  },
});
