import {createBuilding} from '@veduta/painter/models/archetypes';

export const bargate = createBuilding({
  palette: {wall: 0xd0c8b0, accent: 0xc04040, arch: 'pointed'},
  volumes: {
    guildhall: [{z: -3, size: [22, 8], height: 12, pattern: 'ashlar', facade: 'slits', parapet: 'battlements', flag: 'GB'}],
    drumTowers: [{x: 7.4, z: 1, repeat: 'x', size: 7, sides: 12, height: 12.2, pattern: 'ashlar', facade: 'slits', parapet: 'battlements'}],
    forework: [{z: 4, size: [11, 8], chamfer: 1.6, height: 13, pattern: 'ashlar', parapet: 'machicolations'}],
    buttresses: [{x: 3.4, z: 8.4, repeat: 'x', size: [1.2, 1.6], height: 11}],
    lions: [
      {x: 4, z: 11.4, repeat: 'x', size: [1.6, 2.4], height: 1.4},
      {statue: 'lion', height: 2},
    ],
  },
  features: [
    {type: 'portal', on: 'forework', size: [4.6, 6.6]},
    {type: 'coatOfArms', on: 'forework', size: [1.4, 1.8], x: [-1.8, 0, 1.8], y: 8.4, color: 'accent'},
  ],
});
