import {createBuilding} from '@veduta/painter/models/archetypes';

export const charlottenburgPalace = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf2dc9c, roof: 0xc06448, trim: 0xf8f2e4, material: 'plaster'},
  volumes: {
    palace: [{size: [38, 7], height: 8.4, facade: 'windows', roof: {type: 'hip', height: 3, dormers: 1}}],
    wings: [{x: 16.4, z: 9, repeat: 'x', size: [5.6, 12], height: 6, facade: 'windows', roof: {type: 'hip', height: 2.6}}],
    center: [{z: 1, size: [10, 8], height: 10.4, facade: 'pilasters', rows: 2, roof: {type: 'pediment', height: 2.2, ridge: 'z'}}],
    tower: [
      {y: 10, size: 7, height: 4},
      {size: 6.6, sides: 8, height: 6, facade: 'arches', roof: {type: 'dome', height: 5.6, color: 'copper', ribs: 'copper', dormers: 1}},
      {size: 2.2, height: 3, facade: 'belfry', color: 'copper', roof: {type: 'bellDome', height: 1.6, color: 'copper'}},
      {statue: 'figure', height: 3.4, rightArm: 'raised', color: 'gold'},
    ],
    monument: [
      {z: 12, size: [2.4, 3.4], height: 2.2, color: 'white'},
      {statue: 'equestrian', height: 3.6, color: 'copper'},
    ],
  },
  features: [{type: 'clock', on: 'tower', size: 2, y: 3}],
});
