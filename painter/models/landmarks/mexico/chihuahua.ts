import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe0c8a4, roof: 0xd0b898},
  volumes: {
    nave: [
      {size: [14, 24], height: 11, facade: 'oculi'},
      {z: -5, size: 8, sides: 8, height: 3, roof: {type: 'dome', height: 4.4}, finial: 'lantern'},
    ],
    front: [{against: 'nave', size: [9, 2], height: 14, roof: {type: 'dutchGable', height: 3.4, ridge: 'z'}}],
    towers: [
      {x: 7, z: 11.4, repeat: 'x', size: 5, height: 14, pattern: 'ashlar'},
      {size: 4.8, height: 5, tiers: 3, shrink: 0.82, facade: 'belfry', bays: 1, parapet: 'gallery'},
      {size: 2.4, sides: 8, height: 1, roof: {type: 'dome', height: 1.8}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'frontispiece', on: 'front', size: [8, 13]},
    {type: 'clock', on: 'front', size: 2.2, y: 14.6},
  ],
});
