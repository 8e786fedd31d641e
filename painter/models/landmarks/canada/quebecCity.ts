import {createBuilding} from '@veduta/painter/models/archetypes';

export const chateauFrontenac = createBuilding({
  palette: {wall: 0xbc7450, roof: 0x5ca890, trim: 0xe4d8c0, material: 'brick'},
  volumes: {
    tower: [
      {z: -2, size: [12, 9], height: 26, facade: 'windows'},
      {height: 2.8, color: 'trim', facade: 'windows', corners: 'turrets', roof: {type: 'hip', height: 11, dormers: 3}},
    ],
    frontWing: [{z: 8, size: [24, 6], height: 11, facade: 'windows', roof: {type: 'hip', height: 5.5, dormers: 2}}],
    sideWings: [{x: 12.5, z: -1.5, repeat: 'x', size: [6, 19], height: 13, facade: 'windows', corners: 'turrets', roof: {type: 'hip', height: 5.5, dormers: 2}}],
    pavilion: [{z: 9, size: [7, 6], height: 14, facade: 'windows', corners: 'turrets', roof: {type: 'hip', height: 7, dormers: 1}}],
    roundTowers: [
      {x: 13, z: 9, repeat: 'x', size: 6.4, sides: 12, height: 3, color: 'trim', pattern: 'ashlar'},
      {height: 11.5, facade: 'windows', roof: {type: 'spire', height: 8, dormers: 1}, finial: 'spike'},
    ],
  },
});
