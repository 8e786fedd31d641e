import {createBuilding} from '@veduta/painter/models/archetypes';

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
