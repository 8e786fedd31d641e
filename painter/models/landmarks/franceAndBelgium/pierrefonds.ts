import {createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  hill: {height: 5, cover: 'forest', summitRadius: 19},
  palette: {wall: 0xe8dec8, roof: 0x687890},
  volumes: {
    ranges: [{size: [24, 19], thickness: 4, height: 12, facade: 'slits', pattern: 'ashlar', roof: {type: 'gable', height: 3.6}}],
    towers: [
      {x: -12, z: 9.4, repeat: 'z', row: {count: 3, step: [12, 0, 0]}, size: 5, sides: 12, height: 13, pattern: 'ashlar'},
      {size: 6, height: 2, facade: 'slits', roof: {type: 'pyramid', height: 1}},
      {size: 4.4, height: 2.6, parapet: 'battlements', roof: {type: 'pyramid', height: 5.6, size: 4}},
    ],
    sideTowers: [
      {x: 12.6, repeat: 'x', size: 5, sides: 12, height: 13, pattern: 'ashlar'},
      {size: 6, height: 2, facade: 'slits', roof: {type: 'pyramid', height: 6.6}},
    ],
    keep: [{x: -4, size: 8, height: 20, facade: 'mullioned', corners: 'turrets', roof: {type: 'hip', height: 6}}],
  },
  features: [{type: 'portal', on: 'ranges', size: [3, 5], x: -6}],
});
