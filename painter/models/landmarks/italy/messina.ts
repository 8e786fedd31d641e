import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xece0c8, roof: 0x98887c, accent: 0xd8a090, arch: 'pointed'},
  volumes: {
    aisles: [{size: [17, 26], height: 8, pattern: 'stripes', parapet: 'battlements', roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [8.4, 26], height: 6, facade: 'arches', roof: {type: 'gable', height: 2.6}}],
    campanile: [
      {x: -14, z: 12, size: 6.4, height: 6, tiers: 3, facade: 'belfry', bays: 1},
      {height: 5, facade: 'belfry', bays: 2},
      {height: 5, facade: 'clocks', corners: 'turrets', roof: {type: 'spire', height: 8, size: 5}},
    ],
  },
  features: [
    {type: 'portal', on: 'aisles', size: [3, 5.6], x: [-5.6, 0, 5.6]},
    {type: 'pediment', on: 'aisles', size: [4, 5], y: 6},
    {type: 'statue', on: 'campanile', size: [1.8, 3.6], y: [6.6, 12.6, 18.4], color: 'gold'},
    {type: 'archedWindow', on: 'aisles', size: [1.4, 3.6], x: [-9, -4.5, 0, 4.5, 9], y: 3, faces: 'sides'},
  ],
});
