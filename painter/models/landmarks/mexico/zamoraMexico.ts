import {createBuilding} from '@veduta/painter/models/archetypes';

export const guadalupeSanctuary = createBuilding({
  isSacred: true,
  palette: {wall: 0xbca490, trim: 0xd0bca8, roof: 0x988878, arch: 'pointed'},
  volumes: {
    aisles: [{size: [17, 26], height: 8, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{on: 'aisles', size: [8, 26], height: 6, facade: 'lancets', roof: {type: 'gable', height: 3.4}}],
    front: [{against: 'aisles', size: [7, 3], height: 17, roof: {type: 'gable', height: 4, ridge: 'z'}}],
    towers: [
      {x: 6.4, z: 13.4, repeat: 'x', size: 5.8, height: 17, facade: 'lancets', bays: 1, rows: 2},
      {size: 5.2, height: 8, facade: 'belfry', bays: 2, corners: 'pinnacles', roof: {type: 'spire', height: 17, sides: 8, ribs: 'trim'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'rose', on: 'front', size: 5, y: 12.4},
    {type: 'portal', on: 'front', size: [4.6, 7.4]},
    {type: 'portal', on: 'towers', size: [3, 5.4]},
  ],
});
