import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const sunAndMoonPagodas = createBuilding({
  site: 'offshore',
  palette: {wall: 0xe8d8b8, trim: 0xa86838, material: 'wood'},
  volumes: {
    sunPagoda: [
      {x: 6.6, size: 7, sides: 8, height: 2.3, tiers: 9, shrink: 0.94, color: 0xd8a048, facade: 'belfry', roof: {type: 'curvedHip', height: 1, color: 0xc89038}, finial: 'rings'},
    ],
    moonPagoda: [{x: -6.6, size: 6.6, sides: 8, height: 2.3, tiers: 7, shrink: 0.93, facade: 'belfry', roof: {type: 'curvedHip', height: 1, color: 0x90a8a8}, finial: 'rings'}],
    platforms: [{x: 6.6, repeat: 'x', size: 11, sides: 8, height: 1, color: 'granite', parapet: 'balustrade'}],
  },
});

export const karstPeaks = createMountain({
  cover: 'grass',
  rock: 0x789880,
  treeLine: 24,
  masses: [
    {
      shape: 'rounded',
      depth: 22,
      skyline: listPoints(
        [-42, 0],
        [-37, 19],
        [-33, 23],
        [-29, 18],
        [-25, 5],
        [-20, 27],
        [-15, 34],
        [-10, 27],
        [-6, 6],
        [-2, 20],
        [2, 24],
        [6, 19],
        [9, 6],
        [14, 30],
        [19, 37],
        [24, 28],
        [28, 6],
        [32, 18],
        [36, 20],
        [42, 0],
      ),
    },
  ],
});
