import {createBuilding} from '@veduta/painter/models/archetypes';

export const bathHouse = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf6ecd4, roof: 0xd0704c, accent: 0x784434, material: 'wood'},
  volumes: {
    wings: [{size: [40, 8], height: 5.4, facade: 'halfTimbered', roof: {type: 'gable', height: 4, dormers: 1}}],
    gables: [{x: 6.4, z: 2, repeat: 'x', row: {count: 2, step: [10.6, 0, 0]}, size: [6, 9], height: 7, facade: 'halfTimbered', roof: {type: 'gable', height: 4.4}}],
    hall: [{z: 2, size: [8, 11], height: 9, facade: 'halfTimbered', roof: {type: 'gable', height: 5}}],
    tower: [{y: 9, size: 6, height: 7.4, facade: 'halfTimbered', corners: 'turrets', roof: {type: 'pavilion', height: 4.4}, finial: 'spike'}],
    turrets: [{x: 11.6, z: 4, repeat: 'x', size: 2.8, sides: 8, height: 9, facade: 'windows', roof: {type: 'spire', height: 5}}],
  },
});
