import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const illimani = createMountain({
  cover: 'dry',
  rock: 0x888498,
  treeLine: 6,
  snowLine: 19,
  masses: [{skyline: listPoints([-44, 0], [-32, 16], [-22, 32], [-17, 35], [-10, 31], [-2, 37], [5, 33], [14, 39], [20, 34], [31, 17], [44, 0]), depth: 42}],
});

export const sanFranciscoBasilica = createBuilding({
  isSacred: true,
  palette: {wall: 0xccb490, roof: 0xb07858},
  volumes: {
    nave: [{size: [18, 24], height: 11, pattern: 'ashlar', roof: {type: 'barrel', height: 2.4}}],
    dome: [{on: 'nave', z: -6, size: 8, sides: 8, height: 3, facade: 'oculi', roof: {type: 'dome', height: 4, color: 'wall'}, finial: 'lantern'}],
    gable: [{y: 11, z: 11.6, outline: listPoints([7, 0], [5, 1.4], [3, 3.6], [0, 4.6]), depth: 1.2}],
    tower: [
      {x: 11.6, z: 9.6, size: 6, height: 13, pattern: 'ashlar'},
      {size: 5.6, chamfer: 1, height: 5, facade: 'belfry', bays: 2, corners: 'urns'},
      {size: 4.4, sides: 8, height: 3.6, facade: 'belfry', roof: {type: 'dome', height: 3, color: 'wall'}, finial: 'lantern'},
    ],
  },
  features: [
    {type: 'frontispiece', on: 'nave', size: [7.4, 13]},
    {type: 'frontispiece', on: 'nave', size: [4, 8], x: [-6.4, 6.4]},
  ],
});
