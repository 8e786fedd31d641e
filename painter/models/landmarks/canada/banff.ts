import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const banffSpringsHotel = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb09480, trim: 0xdcd0b8, roof: 0x587870},
  volumes: {
    wings: [{x: 12, z: 1.4, yaw: -14, repeat: 'x', size: [16, 9], height: 14, facade: 'windows', roof: {type: 'hip', height: 5, dormers: 2}}],
    endTowers: [{x: 18.6, z: 4, repeat: 'x', size: 5.6, height: 16, facade: 'windows', roof: {type: 'pavilion', height: 5}}],
    center: [{size: [12, 11], height: 21, facade: 'windows', corners: 'turrets', roof: {type: 'hip', height: 8, dormers: 2}}],
    terrace: [{z: 7.6, size: [18, 5], height: 4.4, facade: 'arches', parapet: 'battlements'}],
  },
});

export const mountRundle = createMountain({
  cover: 'forest',
  rock: 0x9c98a0,
  treeLine: 13,
  snowLine: 30,
  isStratified: true,
  masses: [{skyline: listPoints([-43, 0], [-32, 9], [-25, 21], [-22, 37], [-19, 40], [-10, 34], [-7, 36], [6, 26], [20, 16], [32, 7], [43, 0]), depth: 40}],
});
