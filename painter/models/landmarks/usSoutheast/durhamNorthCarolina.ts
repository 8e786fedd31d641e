import {createBuilding} from '@veduta/painter/models/archetypes';

export const dukeChapel = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xa8a094, trim: 0xe4dcc4, accent: 0xb08c68, roof: 0x78848c, arch: 'pointed'},
  volumes: {
    nave: [{size: [9, 24], height: 11, facade: 'lancets', pattern: 'speckle', parapet: 'pinnacles', roof: {type: 'gable', height: 4}}],
    transept: [{z: -5, size: [19, 7], height: 11, facade: 'lancets', roof: {type: 'gable', height: 4}}],
    tower: [
      {against: 'nave', size: 8, height: 22, pattern: 'speckle', corners: 'buttresses'},
      {size: 7.4, height: 10, facade: 'belfry', bays: 2, color: 'trim', corners: 'pinnacles', parapet: 'pinnacles'},
    ],
  },
  features: [
    {type: 'portal', on: 'tower', size: [4, 6.4]},
    {type: 'tracery', on: 'tower', size: [3.6, 8], y: 9},
  ],
});
