import {createBuilding} from '@veduta/painter/models/archetypes';

export const biltmoreHouse = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0d4b8, roof: 0x64788c},
  volumes: {
    house: [{size: [38, 9], height: 9, facade: 'mullioned', roof: {type: 'hip', height: 5.6, dormers: 1}}],
    entranceTower: [{z: 4.6, size: 6, height: 14, facade: 'mullioned', corners: 'pinnacles', roof: {type: 'pavilion', height: 7.4, dormers: 1}}],
    pavilions: [{x: 15.6, z: 2, repeat: 'x', size: [7.4, 11], height: 10, facade: 'mullioned', roof: {type: 'pavilion', height: 6.6, dormers: 1}}],
    stairTower: [{x: -6, z: 5.4, size: 5.4, sides: 8, height: 11.6, facade: 'arches', rows: 3, roof: {type: 'spire', height: 5}}],
    chimneys: [{x: -10.6, y: 11, row: {count: 4, step: [7, 0, 0]}, size: [1, 1.8], height: 6.4}],
    lawn: [{z: 14, size: [30, 8], height: 0.2, color: 'lawn'}],
    fountain: [{z: 14, size: 6, plan: 'round', height: 0.6, facade: 'basin'}],
  },
  features: [{type: 'portal', on: 'entranceTower', size: [3, 4.4]}],
});
