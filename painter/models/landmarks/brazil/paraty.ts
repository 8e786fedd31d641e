import {createBuilding} from '@veduta/painter/models/archetypes';

export const santaRitaChurch = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xfcfaf4, trim: 0xd0b078, roof: 0xb86040, accent: 0x3878b8, material: 'plaster'},
  volumes: {
    nave: [{size: [10, 16], height: 9.6, pattern: 'quoins', roof: {type: 'dutchGable', height: 4, ridge: 'z'}}],
    tower: [
      {x: -7, z: 6, size: 4, height: 10, pattern: 'quoins'},
      {height: 4, facade: 'belfry', bays: 1, corners: 'urns', roof: {type: 'bellDome', height: 3, color: 'wall'}, finial: 'spike'},
    ],
    leftHouses: [{x: -15, z: 4, size: [11, 8], height: 4.4, facade: 'shuttered', roof: {type: 'hip', height: 2.2}}],
    rightHouses: [{x: 11, z: 4, size: [12, 8], height: 6, facade: 'shuttered', roof: {type: 'hip', height: 2.2}}],
    palm: [{x: 9, z: -5, part: 'palm', height: 21, size: 8}],
  },
  features: [
    {type: 'portal', on: 'nave', size: [2.6, 4.6], color: 0x488868},
    {type: 'window', on: 'nave', size: [1.4, 2.2], x: [-3, 0, 3], y: 6, color: 0x488868},
  ],
});
