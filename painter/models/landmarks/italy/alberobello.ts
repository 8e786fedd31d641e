import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const trulli = createBuilding({
  palette: {wall: 0xfaf8f0, roof: 0x98948c, accent: 0xaca8a0, material: 'concrete'},
  volumes: {
    frontRow: [
      {x: -12, z: 8, row: {count: 4, step: [8, 0, 0]}, size: 7.6, chamfer: 1, height: 3.8},
      {profile: listPoints([3.8, 0], [2.6, 2.6], [0.7, 5.4]), color: 'roof', pattern: 'bands', stripeCount: 11},
      {profile: listPoints([0.75, 0], [0.2, 1], [0.55, 1.5], [0, 2])},
    ],
    terrace: [{z: -4, size: [30, 13], height: 3, pattern: 'ashlar'}],
    backRow: [
      {on: 'terrace', x: -9.4, row: {count: 3, step: [9.4, 0, 0]}, size: 9, chamfer: 1, height: 4.6},
      {profile: listPoints([4.5, 0], [3, 3.4], [0.8, 7]), color: 'roof', pattern: 'bands', stripeCount: 13},
      {profile: listPoints([0.85, 0], [0.2, 1.2], [0.6, 1.7], [0, 2.3])},
    ],
  },
  features: [
    {type: 'portal', on: 'frontRow', size: [2, 3]},
    {type: 'window', on: 'frontRow', size: [1, 1.2], y: 1.6, faces: 'sides'},
    {type: 'window', on: 'backRow', size: [1.2, 1.4], y: 2, faces: 'all'},
  ],
});
