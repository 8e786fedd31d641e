import {createBuilding} from '@veduta/painter/models/archetypes';

export const ludwigskirche = createBuilding({
  isSacred: true,
  palette: {wall: 0xd8ac8c, trim: 0xe8ccb0, roof: 0x687080},
  volumes: {
    nave: [
      {size: [26, 11], chamfer: 2, height: 9, facade: 'pilasters'},
      {height: 3, facade: 'oculi', parapet: 'statues', roof: {type: 'hip', height: 3.6}},
    ],
    crossArm: [
      {size: [11, 21], chamfer: 2, height: 9.1, facade: 'pilasters'},
      {height: 3, facade: 'oculi', parapet: 'statues', roof: {type: 'hip', height: 3.6}},
    ],
    tower: [
      {z: -11, size: 6.4, height: 18, facade: 'arches', rows: 2, bays: 1, corners: 'urns'},
      {size: 5.6, sides: 8, height: 7, facade: 'belfry', parapet: 'urns'},
    ],
  },
  features: [
    {type: 'portal', on: 'crossArm', size: [3, 5.4], z: 0.4},
    {type: 'coatOfArms', on: 'crossArm', size: [3, 3.6], y: 11},
  ],
});
