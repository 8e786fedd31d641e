import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const chichenItza = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xd0c4a4, accent: 0xb8ac8c},
  volumes: {
    pyramid: [
      {size: 30, height: 1.7, tiers: 9, shrink: 0.885, taper: 0.98, pattern: 'ashlar'},
      {size: 7.6, height: 4.4},
      {size: 8, height: 0.8},
    ],
    stairways: [{repeat: 4, outline: listPoints([5, 0], [18, 0], [5.6, 15.4], [-0.1, 15.4]), depth: 4.6, facade: 'steps', color: 0xdcd0b4}],
    balustrades: [{repeat: 4, row: {count: 2, step: [0, 0, 4.8]}, z: -2.4, path: listPoints([18, 0.3, 0], [5.6, 15.5, 0]), thickness: 0.7}],
    doorways: [{y: 15.3, z: 3.8, repeat: 4, size: [3, 0.3], height: 2.8, color: 'dark', hasCornice: false}],
  },
});
