import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xd8d4cc, roof: 0xa87058, arch: 'pointed'},
  volumes: {
    nave: [{size: [16, 26], height: 12, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'gable', height: 7}}],
    front: [{against: 'nave', size: [7, 3], height: 17, parapet: 'gables', roof: {type: 'gable', height: 5, ridge: 'z'}}],
    towers: [
      {x: 6, z: 13, repeat: 'x', size: 5.2, height: 18, facade: 'lancets', bays: 1, rows: 2, corners: 'pinnacles'},
      {size: 4.4, sides: 8, height: 8, facade: 'belfry', corners: 'pinnacles', roof: {type: 'spire', height: 15, color: 'wall', ribs: 'trim'}, finial: 'cross'},
    ],
    turrets: [{x: 10, z: 12, repeat: 'x', size: 3, sides: 8, height: 13, facade: 'slits', roof: {type: 'spire', height: 6, color: 'wall'}}],
  },
  features: [
    {type: 'tracery', on: 'front', size: [4, 8], y: 8},
    {type: 'portal', on: 'front', size: [4.4, 7]},
  ],
});
