import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xd0c8b0, roof: 0x94a0a8, arch: 'pointed'},
  volumes: {
    aisles: [{size: [12, 32], height: 6, facade: 'lancets', roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [6.4, 32], height: 5.6, facade: 'lancets', roof: {type: 'gable', height: 4.4}}],
    transept: [{z: -1, size: [24, 6.4], height: 11.4, facade: 'arches', rows: 3, corners: 'buttresses', roof: {type: 'gable', height: 4.4}}],
    eastTransept: [{z: -10.6, size: [17, 4.6], height: 11.2, facade: 'arches', rows: 3, roof: {type: 'gable', height: 4}}],
    tower: [
      {y: 12, z: -1, size: 6.4, height: 4},
      {height: 11, facade: 'lancets', rows: 2, bays: 4, corners: 'pinnacles', roof: {type: 'spire', height: 26, sides: 8, size: 5.6, color: 'wall', ribs: 'trim'}, finial: 'cross'},
    ],
    screen: [{against: 'aisles', size: [14, 2], height: 12, facade: 'niches', roof: {type: 'gable', height: 5, size: [6.6, 2], ridge: 'z'}}],
    turrets: [{x: 7, z: 17, repeat: 'x', size: 2.6, height: 13.4, facade: 'blindArches', rows: 4, roof: {type: 'spire', height: 5, color: 'wall'}}],
  },
  features: [
    {type: 'tracery', on: 'screen', size: [4.4, 6.6], y: 5.2},
    {type: 'portal', on: 'screen', size: [3.6, 4.2]},
  ],
});
