import {createBuilding} from '@veduta/painter/models/archetypes';

export const saoFranciscoChurch = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xfcf8f0, trim: 0xa0a490, roof: 0xb86040, material: 'plaster'},
  volumes: {
    nave: [{size: [12, 21], chamfer: 1.6, height: 11, facade: 'oculi', roof: {type: 'hip', height: 3.4}}],
    front: [{against: 'nave', size: [9, 2.4], height: 12.6, pattern: 'quoins', roof: {type: 'dutchGable', height: 4, ridge: 'z'}, finial: 'cross'}],
    towers: [
      {x: 6.4, z: 10.6, repeat: 'x', size: 4.4, plan: 'round', height: 13},
      {size: 4.2, sides: 8, height: 4.6, facade: 'belfry', parapet: 'balustrade', roof: {type: 'dome', height: 2.6, color: 'wall'}, finial: 'spike'},
    ],
    imperialPalms: [{x: 14, z: 6, repeat: 'x', part: 'palm', height: 19, size: 6}],
  },
  features: [
    {type: 'portal', on: 'front', size: [3, 5.4]},
    {type: 'coatOfArms', on: 'front', size: [3, 3], y: 5.6},
    {type: 'rose', on: 'front', size: 2.4, y: 10.6},
    {type: 'window', on: 'front', size: [1.3, 2.4], x: [-2.9, 2.9], y: 6.6},
  ],
});
