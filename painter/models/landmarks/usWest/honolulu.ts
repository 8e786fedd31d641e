import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const diamondHead = createMountain({
  cover: 'grass',
  rock: 0xa88c60,
  treeLine: 9,
  masses: [{skyline: listPoints([-44, 0], [-36, 11], [-26, 15], [-14, 15], [-2, 17], [8, 19], [17, 23], [23, 27], [28, 21], [35, 10], [44, 0]), depth: 38, roughness: 1.2}],
});

export const alohaTower = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf8f0dc, roof: 0x58987c},
  volumes: {
    terminal: [{size: [28, 9], height: 5, facade: 'loggia', roof: {type: 'hip', height: 2.4}}],
    tower: [
      {z: 3, size: 6.4, height: 23, facade: 'piers'},
      {size: 6.8, height: 5.6, facade: 'clocks', parapet: 'gallery'},
      {size: 5.8, height: 3.6, facade: 'loggia', bays: 3, parapet: 'gables', roof: {type: 'pointedDome', height: 4.4}, finial: 'mast'},
    ],
    palms: [{x: 9, z: 8, repeat: 'x', part: 'palm', height: 11, size: 7}],
  },
});

export const iolaniPalace = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe4d8c0, trim: 0xfaf6ec, roof: 0x787c88},
  volumes: {
    palace: [
      {size: [26, 16], height: 1.6},
      {height: 4.6, facade: 'colonnade'},
      {height: 4.6, facade: 'colonnade', parapet: 'balustrade', roof: {type: 'hip', height: 1.6}},
    ],
    cornerTowers: [{x: 12.4, z: 7.4, repeat: 'xz', size: 4.4, height: 12, facade: 'arches', rows: 2, bays: 1, pattern: 'quoins', roof: {type: 'pavilion', height: 2.8}}],
    centerTower: [{z: 8, size: 6, height: 15, facade: 'arches', rows: 3, bays: 2, pattern: 'quoins', roof: {type: 'mansard', height: 4}, finial: 'mast'}],
    palms: [{x: 18, z: 12, repeat: 'x', part: 'palm', height: 14, size: 7}],
  },
  features: [{type: 'stairs', on: 'centerTower', size: [5.4, 2]}],
});
