import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcd0b8, roof: 0xb88c68},
  volumes: {
    terrace: [{size: [22, 20], height: 8, pattern: 'ashlar'}],
    nave: [{on: 'terrace', z: -1, size: [15, 15], height: 15, facade: 'lancets', roof: {type: 'hip', height: 2}}],
    front: [{against: 'nave', size: [15.4, 1.6], height: 19, pattern: 'ashlar', parapet: 'balustrade'}],
    tower: [
      {on: 'terrace', x: 8, z: 6, size: 5.4, height: 18, pattern: 'ashlar'},
      {size: 5.2, sides: 8, height: 4.6, tiers: 2, shrink: 0.9, facade: 'belfry'},
      {height: 0, roof: {type: 'dome', height: 2, color: 'wall'}},
      {statue: 'figure', height: 2.6, hasWings: true},
    ],
  },
  features: [
    {type: 'stairs', on: 'terrace', size: [15, 8]},
    {type: 'frontispiece', on: 'front', size: [7, 12.4], x: -1},
    {type: 'rose', on: 'front', size: 4, x: -1, y: 15.4},
  ],
});
