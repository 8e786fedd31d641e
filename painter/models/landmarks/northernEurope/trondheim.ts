import {createBuilding} from '@veduta/painter/models/archetypes';

export const nidarosCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xa4a8a0, roof: 0x70b49c, arch: 'pointed'},
  volumes: {
    nave: [{size: [11, 26], height: 12, facade: 'lancets', roof: {type: 'gable', height: 5}}],
    transept: [{z: -4, size: [22, 7], height: 11.8, facade: 'lancets', roof: {type: 'gable', height: 5}}],
    crossingTower: [{z: -4, size: 7.4, height: 21, facade: 'belfry', rows: 3, corners: 'pinnacles', roof: {type: 'spire', height: 18, sides: 8}, finial: 'cross'}],
    westFront: [{z: 14, size: [9, 3], height: 15, facade: 'niches', roof: {type: 'gable', height: 4.4, ridge: 'z'}}],
    westTowers: [
      {x: 7, z: 13, repeat: 'x', size: 5.4, height: 14, facade: 'niches'},
      {height: 7, facade: 'belfry', bays: 2, corners: 'pinnacles'},
    ],
  },
  features: [
    {type: 'rose', on: 'westFront', size: 5.4, y: 11, z: 0.3},
    {type: 'portal', on: 'westFront', size: [3.4, 5]},
  ],
});
