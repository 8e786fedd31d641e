import {createBuilding} from '@veduta/painter/models/archetypes';

export const nationalCathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xe8e0cc, roof: 0x8c949c, arch: 'pointed'},
  volumes: {
    aisles: [{size: [13, 28], height: 7, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{on: 'aisles', size: [7, 28], height: 6, facade: 'lancets', roof: {type: 'gable', height: 3.4}}],
    transept: [{z: -4, size: [22, 6.6], height: 13, facade: 'lancets', roof: {type: 'gable', height: 3.4}}],
    centralTower: [
      {z: -4, y: 13, size: 7.4, height: 8, facade: 'lancets', bays: 3},
      {height: 7, facade: 'belfry', bays: 3, corners: 'pinnacles', parapet: 'pinnacles'},
    ],
    westFront: [{against: 'aisles', size: [5, 4], height: 16, parapet: 'balustrade'}],
    towers: [
      {against: 'aisles', x: 5, repeat: 'x', size: 5.2, height: 16, facade: 'lancets', bays: 1, rows: 2},
      {height: 7, facade: 'belfry', bays: 2, corners: 'pinnacles'},
    ],
  },
  features: [
    {type: 'portal', on: 'westFront', size: [4, 7]},
    {type: 'rose', on: 'westFront', size: 4, y: 11.4},
  ],
});
