import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xd89478, trim: 0xe8b094, roof: 0xc88468, accent: 0xc07c60},
  volumes: {
    nave: [
      {size: [17, 23], height: 11, facade: 'slits'},
      {z: -5, size: 9, sides: 8, height: 3.6, facade: 'arches', roof: {type: 'dome', height: 4.6}, finial: 'lantern'},
    ],
    front: [{against: 'nave', size: [10.6, 2], height: 17, facade: 'sculpted'}],
    towers: [
      {x: 8, z: 11, repeat: 'x', size: 5.6, height: 14, pattern: 'ashlar'},
      {size: 5.4, height: 5.2, tiers: 2, shrink: 0.86, facade: 'belfry', bays: 2, corners: 'statues'},
      {size: 3.6, sides: 8, height: 1.2, roof: {type: 'dome', height: 2.4}, finial: 'lantern'},
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [3.6, 5.6], z: 0.5},
    {type: 'rose', on: 'front', size: 3.4, y: 10, z: 0.6},
  ],
});
