import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const royalLiverBuilding = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xcfc6b6, accent: 0x4fae98},
  volumes: {
    offices: [
      {size: [18, 29], height: 4.5, facade: 'arches', pattern: 'ashlar'},
      {height: 12, facade: 'piers', bays: 9},
      {height: 3, facade: 'windows', parapet: 'balustrade'},
    ],
    cornerTurrets: [{x: 7.2, y: 19.5, z: 12.7, repeat: 'xz', size: 3.4, sides: 8, height: 3, facade: 'belfry', roof: {type: 'dome', height: 2, color: 'trim'}}],
    attic: [{y: 19.5, size: [12, 18], height: 2.4, facade: 'windows'}],
    towers: [
      {z: 11.6, repeat: 'z', size: 7, height: 24, facade: 'windows', bays: 3},
      {size: 6.4, height: 6.4, facade: 'clocks', corners: 'cupolas'},
      {size: 4.4, sides: 8, height: 4, facade: 'belfry'},
      {size: 3.4, height: 2, facade: 'belfry', roof: {type: 'dome', height: 2, color: 'trim'}},
      {statue: 'bird', height: 6, color: 'accent'},
    ],
  },
  features: [{type: 'portal', on: 'towers', size: [4, 5]}],
});

export const metropolitanCathedral = createBuilding({
  isSacred: true,
  apron: 'round',
  palette: {wall: 0xe8e4d8, roof: 0xb4bcc4, glass: 0x4858b8, material: 'concrete'},
  volumes: {
    nave: [{size: 25, sides: 16, height: 7, facade: 'fins', bays: 16}, {height: 8, taper: 0.36, color: 'roof'}, {height: 10, taper: 0.88, facade: 'curtainWall'}, {height: 0.8}],
    trusses: [{repeat: 16, path: listPoints([0, 0, 17], [0, 7.6, 12.6], [0, 15.4, 4.8], [0, 26, 4.1]), thickness: 0.6}],
    crown: [{y: 25.6, z: 4, repeat: 16, size: 0.5, height: 7, taper: 0.2}],
    bellWall: [{z: 16, outline: listPoints([3, 0], [4, 13], [0, 13]), depth: 1.6}],
  },
  features: [
    {type: 'niche', on: 'bellWall', size: [1, 1.6], x: [-2.4, -0.8, 0.8, 2.4], y: 10.6},
    {type: 'window', on: 'bellWall', size: [4.4, 3]},
  ],
});
