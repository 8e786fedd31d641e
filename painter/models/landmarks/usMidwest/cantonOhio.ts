import {createBuilding} from '@veduta/painter/models/archetypes';

export const mcKinleyMemorial = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xdcd0c4, roof: 0xd4c8bc},
  volumes: {
    mound: [{size: 28, plan: 'round', height: 7, taper: 0.7, facade: 'woods'}],
    tomb: [
      {y: 7, size: 14, plan: 'round', height: 11, pattern: 'ashlar'},
      {size: 13, height: 1.6, roof: {type: 'dome', height: 6}},
      {size: 3, height: 0.8},
    ],
    porch: [{z: 7, size: [7, 5], height: 15, roof: {type: 'pediment', height: 1.8, ridge: 'z'}}],
  },
  features: [
    {type: 'stairs', on: 'porch', size: [8, 7], z: 1},
    {type: 'portal', on: 'porch', size: [3, 5.4], y: 7},
  ],
});
