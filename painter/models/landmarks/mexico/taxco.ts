import {createBuilding} from '@veduta/painter/models/archetypes';

export const santaPrisca = createBuilding({
  isSacred: true,
  palette: {wall: 0xe0a890, trim: 0xecc0a8, roof: 0xe8c858, accent: 0x4878b8},
  volumes: {
    nave: [{size: [10, 24], height: 13, facade: 'oculi', parapet: 'urns'}],
    dome: [{on: 'nave', z: -5, size: 8, sides: 8, height: 3.6, facade: 'arches', roof: {type: 'dome', height: 4.6, pattern: 'checker'}, finial: 'lantern'}],
    front: [{against: 'nave', size: [7, 1.6], height: 15, parapet: 'statues'}],
    towers: [
      {x: 5.6, z: 11, repeat: 'x', size: 4.2, height: 16, facade: 'oculi', rows: 3, bays: 1},
      {size: 4.8, height: 5.6, tiers: 2, shrink: 0.86, facade: 'belfry', bays: 1, corners: 'statues'},
      {size: 2.8, sides: 8, height: 1.2, roof: {type: 'bellDome', height: 2.6, color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'frontispiece', on: 'front', size: [6.6, 14]},
    {type: 'column', on: 'towers', size: [0.7, 5], x: [-1.7, 1.7], y: 16.2, faces: 'all'},
  ],
});
