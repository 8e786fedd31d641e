import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xe4d0a4, roof: 0x94a0ac, arch: 'pointed'},
  volumes: {
    aisles: [{size: [38, 11], height: 7, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [39, 6], height: 4.6, facade: 'arches', roof: {type: 'gable', height: 3.4}}],
    transept: [{x: -2, size: [6, 17], height: 11.6, corners: 'buttresses', roof: {type: 'gable', height: 3.2}}],
    eastTransept: [{x: 10, size: [5.4, 18], height: 11, facade: 'arches', rows: 3, roof: {type: 'gable', height: 3.4}}],
    stairTower: [{x: 6.2, z: 7.4, size: 2.4, height: 15, facade: 'blindArches', rows: 5, roof: {type: 'pyramid', height: 3.6}}],
    bellHarry: [{x: -2, y: 12, size: 6, height: 18, facade: 'lancets', bays: 2, rows: 2, parapet: 'battlements'}],
    bellHarryTurrets: [{on: 'bellHarry', x: 3, y: -18, z: 3, repeat: 'xz', size: 1.4, sides: 8, height: 20.4, roof: {type: 'spire', height: 2.8, color: 'trim'}}],
    westTowers: [{x: -18, z: 4.6, repeat: 'z', size: 4.6, height: 20, facade: 'lancets', bays: 2, rows: 3, corners: 'buttresses'}],
    corona: [{x: 21, size: 6, sides: 8, height: 13, facade: 'lancets', rows: 2}],
  },
  features: [{type: 'tracery', on: 'transept', size: [4, 8], y: 3}],
});
