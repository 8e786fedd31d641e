import {createBuilding} from '@veduta/painter/models/archetypes';

export const littleVenice = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf4cc60, roof: 0xac5c40, accent: 0x80543c, trim: 0x986c50, material: 'plaster'},
  volumes: {
    yellowHouse: [{size: [7, 10], height: 11, facade: 'halfTimbered', roof: {type: 'gable', height: 6.6, dormers: 1}}],
    blueHouse: [{x: -7, z: 0.4, size: [6.8, 10], height: 9, color: 0x90bce0, facade: 'halfTimbered', roof: {type: 'gable', height: 6}}],
    pinkHouse: [{x: 7, z: 0.4, size: [6.8, 10], height: 9.4, color: 0xec9888, facade: 'halfTimbered', roof: {type: 'gable', height: 6}}],
    greenHouse: [{x: 13.8, size: [6.6, 10], height: 7.4, color: 0xb0d098, facade: 'halfTimbered', roof: {type: 'gable', height: 5.6, dormers: 1}}],
    whiteHouse: [{x: -13.8, size: [6.6, 10], height: 10, color: 0xf6eedc, facade: 'halfTimbered', roof: {type: 'hip', height: 6, dormers: 1}}],
    flowerBoxes: [
      {x: -15, z: 7.4, row: {count: 9, step: [3.8, 0, 0]}, size: [2.4, 0.8], height: 0.8, color: 'lawn', hasCornice: false, roof: {type: 'dome', height: 0.8, color: 0xe84868}},
    ],
  },
});
