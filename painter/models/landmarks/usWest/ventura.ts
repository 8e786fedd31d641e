import {createBuilding} from '@veduta/painter/models/archetypes';

export const mission = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xfaf2dc, trim: 0xb86048, roof: 0xb86440, material: 'plaster'},
  volumes: {
    nave: [{size: [11, 24], height: 10, facade: 'slits', roof: {type: 'gable', height: 4}}],
    tower: [
      {x: 8, z: 9.6, size: 6, height: 11},
      {size: 5.2, height: 3.8, facade: 'belfry', bays: 2},
      {size: 4, height: 3.4, facade: 'belfry', bays: 1, roof: {type: 'dome', height: 2.8, sides: 16, color: 'wall', ribs: 'trim'}, finial: 'cross'},
    ],
    buttress: [{x: -6, z: 12, size: [3, 4], height: 9, taper: [1, 0.4]}],
    norfolkPines: [{x: 15, z: -3, row: {count: 2, step: [2, 0, 7]}, part: 'cypress', height: 23, size: 6}],
  },
  features: [
    {type: 'portal', on: 'nave', size: [3.2, 5]},
    {type: 'window', on: 'nave', size: [1.8, 2.4], y: 6.6},
  ],
});
