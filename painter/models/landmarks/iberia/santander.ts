import {createBuilding} from '@veduta/painter/models/archetypes';

export const magdalenaPalace = createBuilding({
  hill: {height: 4, cover: 'grass', summitRadius: 19},
  palette: {wall: 0xd4ccb8, trim: 0xf4eee0, roof: 0x606c7c},
  volumes: {
    palace: [{size: [32, 9], height: 7.4, facade: 'mullioned', pattern: 'quoins', roof: {type: 'hip', height: 4.6, dormers: 1}}],
    gables: [{x: -12, z: 1.4, row: {count: 3, step: [12, 0, 0]}, size: [5.6, 10], height: 8.4, facade: 'mullioned', roof: {type: 'gable', height: 4.4}}],
    tower: [{x: 5, z: 4.6, size: 5, sides: 8, height: 16, facade: 'windows', parapet: 'battlements', flag: 'ES'}],
    turret: [{x: 7.4, z: 5.4, size: 1.8, sides: 8, height: 18, roof: {type: 'bellDome', height: 1.8}}],
    porch: [{x: -5.6, z: 6.6, size: [5, 4], height: 4, facade: 'arcade', bays: 1, parapet: 'balustrade'}],
  },
});
