import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const citadel = createMountain({
  isSacred: true,
  cover: 'forest',
  rock: 0x6c8c68,
  treeLine: 34,
  palette: {wall: 0xb8b4a4, material: 'concrete'},
  masses: [{shape: 'horn', skyline: listPoints([-42, 0], [-30, 12], [-21, 22], [-14, 15], [-4, 17], [3, 33], [9, 44], [14, 41], [20, 26], [30, 14], [42, 0]), depth: 32}],
  volumes: {
    terraces: [
      {x: -3, z: 9, size: [56, 26], sides: 9, height: 1.2, tiers: 6, shrink: 0.9, facade: 'rampart', color: 0x948c78, roof: {type: 'pyramid', height: 1.1, color: 'lawn'}},
    ],
    upperHouses: [
      {x: -15, y: 13.6, z: 8.6, row: {count: 5, step: [5.8, 0, 0]}, size: [4, 3.6], height: 3.6, facade: 'slits', roof: {type: 'gable', height: 3, color: 0xc8a458, ridge: 'z'}},
    ],
    ruins: [
      {x: -17, y: 8.6, z: 16.4, row: {count: 5, step: [6.6, 0, 0]}, size: [4.2, 3], height: 3, facade: 'slits'},
      {outline: listPoints([2.1, 0], [0, 2.4]), depth: 0.6, z: -1.2},
    ],
  },
});
