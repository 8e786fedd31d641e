import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xb8a890, trim: 0xdcd0bc, roof: 0xa87058, arch: 'pointed'},
  volumes: {
    nave: [{size: [13, 24], height: 10, facade: 'lancets', pattern: 'ashlar', roof: {type: 'gable', height: 5}}],
    front: [{against: 'nave', size: [7, 2], height: 13, pattern: 'ashlar', roof: {type: 'gable', height: 4.6, ridge: 'z'}}],
    towers: [
      {x: 5.8, z: 11.6, repeat: 'x', size: 4.6, height: 13, pattern: 'ashlar', facade: 'lancets', bays: 1, rows: 2},
      {height: 3.4, facade: 'clocks'},
      {size: 4.2, height: 4.4, facade: 'belfry', corners: 'pinnacles', roof: {type: 'spire', height: 9, sides: 8, color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'rose', on: 'front', size: 4.4, y: 10},
    {type: 'portal', on: 'front', size: [4, 6]},
  ],
});
