import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const footballHallOfFame = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8e4d8, roof: 0xf4f4f0, material: 'concrete'},
  volumes: {
    galleries: [{x: 10, z: -3, size: [20, 14], height: 6, facade: 'fins'}],
    rotunda: [
      {x: -7, size: 20, sides: 20, height: 5.4, facade: 'fins'},
      {size: 21.6, height: 0.8, roof: {type: 'concave', height: 3.6}},
    ],
    football: [{x: -7, y: 7, profile: listPoints([3.6, 0], [4.6, 3], [4.4, 6.4], [2.8, 10.4], [0, 13.4]), isSmooth: true, color: 'roof'}],
    seams: [{on: 'rotunda', repeat: 4, path: listPoints([10, 0.2, 0], [5, 2, 0], [4.6, 7, 0], [3, 11.2, 0], [0, 14.4, 0]), isSmooth: true, thickness: 0.6, color: 0xb8b0a0}],
  },
});

export const mcKinleyMemorial = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xdcd0c4, roof: 0xd4c8bc},
  volumes: {
    mound: [{size: 28, plan: 'round', height: 7, taper: 0.7, color: 'lawn', hasCornice: false}],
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
