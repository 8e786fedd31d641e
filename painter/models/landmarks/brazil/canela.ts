import {createBuilding} from '@veduta/painter/models/archetypes';

export const stoneCathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xa09890, trim: 0xccc4b8, roof: 0x70747c, arch: 'pointed'},
  volumes: {
    nave: [{size: [13, 22], height: 9, facade: 'lancets', pattern: 'ashlar', parapet: 'pinnacles', roof: {type: 'gable', height: 6}}],
    tower: [
      {against: 'nave', size: 6.6, height: 15, pattern: 'ashlar', corners: 'buttresses'},
      {size: 6, height: 4, facade: 'clocks'},
      {height: 7, facade: 'belfry', bays: 2, corners: 'pinnacles', roof: {type: 'spire', height: 13, sides: 8, color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'portal', on: 'tower', size: [3.8, 6]},
    {type: 'tracery', on: 'tower', size: [3, 6], y: 7.6},
  ],
});
