import {createBuilding} from '@veduta/painter/models/archetypes';

export const santaRitaChurch = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xfcfaf4, trim: 0xd0b078, roof: 0xb86040, accent: 0x3878b8, material: 'plaster'},
  volumes: {
    nave: [{size: [10, 14], height: 10.6, pattern: 'quoins', roof: {type: 'dutchGable', height: 4.4, ridge: 'z'}}],
    tower: [
      {x: -7, z: 5, size: 4, height: 11, pattern: 'quoins'},
      {height: 4, facade: 'belfry', bays: 1, corners: 'urns', roof: {type: 'bellDome', height: 3, color: 'wall'}, finial: 'spike'},
    ],
    leftHouses: [{x: -14.4, z: 2, size: [10, 8], height: 3.8, facade: 'shuttered', roof: {type: 'hip', height: 2.2}}],
    rightHouses: [{x: 11, z: 2, size: [12, 8], height: 3.8, facade: 'shuttered', roof: {type: 'hip', height: 2.2}}],
    palm: [{x: 9, z: -5, part: 'palm', height: 22, size: 7}],
    lawn: [{z: 10, size: [38, 6], height: 0.8, color: 'lawn', hasCornice: false}],
    beach: [{z: 16.6, size: [38, 7], height: 0.2, color: 0xe8d8b0, hasCornice: false}],
    boats: [
      {x: -11, z: 16.6, row: {count: 3, step: [11, 0, 0]}, size: [8, 2.6], plan: 'lens', height: 1.2, taper: 1.1, color: 'accent', hasCornice: false},
      {size: [3.6, 1.8], sides: 4, height: 1.4, facade: 'stilts', roof: {type: 'slab', height: 0.3, color: 0xf0c040}},
    ],
  },
  features: [
    {type: 'portal', on: 'nave', size: [2.6, 4.6], color: 0x488868},
    {type: 'window', on: 'nave', size: [1.4, 2.2], x: [-3, 0, 3], y: 6.4, color: 0x488868},
  ],
});
