import {createBuilding} from '@veduta/painter/models/archetypes';

export const bessborough = createBuilding({
  apron: 'garden',
  palette: {wall: 0xbc9470, trim: 0xe8dcc0, roof: 0x6c8480, material: 'brick'},
  volumes: {
    hotel: [{size: [32, 9], height: 14, facade: 'windows', roof: {type: 'hip', height: 5, dormers: 1}}],
    wings: [{x: 12.6, z: 4, repeat: 'x', size: [7, 11], height: 13, facade: 'windows', corners: 'turrets', roof: {type: 'gable', height: 5, ridge: 'z'}}],
    center: [{z: 2, size: 11, height: 20, facade: 'windows', corners: 'turrets', roof: {type: 'pavilion', height: 8, dormers: 2}}],
    porch: [{z: 9, size: [7, 3], height: 4, facade: 'arcade', color: 'trim'}],
  },
});
