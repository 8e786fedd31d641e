import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcbc84, roof: 0x8894a0, arch: 'pointed'},
  volumes: {
    aisles: [{size: [13, 30], height: 6.4, facade: 'lancets', roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [6.4, 30], height: 5, facade: 'lancets', roof: {type: 'gable', height: 4.6}}],
    transept: [{z: -5, size: [24, 6.4], height: 11.2, facade: 'arches', rows: 2, corners: 'pinnacles', roof: {type: 'gable', height: 4.6}}],
    centralTower: [
      {y: 12, z: -5, size: 7, height: 9, facade: 'blindArches', rows: 2},
      {height: 11, facade: 'belfry', bays: 2, corners: 'buttresses'},
    ],
    screen: [{z: 15.6, size: [22, 2], height: 13, facade: 'blindArches', rows: 4, bays: 18, roof: {type: 'gable', height: 4.6, size: [6, 2], ridge: 'z'}}],
    screenTurrets: [{x: 11, z: 15.6, repeat: 'x', size: 2.4, sides: 8, height: 14.6, roof: {type: 'spire', height: 4, color: 'wall'}}],
    westTowers: [
      {x: 4.8, z: 12, repeat: 'x', size: 5, height: 19, facade: 'blindArches', rows: 6},
      {height: 8.6, facade: 'belfry', bays: 2, corners: 'buttresses'},
    ],
  },
  features: [
    {type: 'portal', on: 'screen', size: [4.6, 11.6]},
    {type: 'portal', on: 'screen', size: [3.2, 7.6], x: [-5, 5]},
  ],
});
