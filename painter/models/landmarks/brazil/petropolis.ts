import {createBuilding} from '@veduta/painter/models/archetypes';

export const imperialMuseum = createBuilding({
  apron: 'garden',
  palette: {wall: 0xeca498, trim: 0xfcf8f0, roof: 0xb86848, material: 'plaster'},
  volumes: {
    wings: [{size: [40, 9], height: 5.6, facade: 'pilasters', parapet: 'balustrade', roof: {type: 'hip', height: 2}}],
    center: [{size: [14, 12], height: 10.6, facade: 'pilasters', rows: 2, roof: {type: 'pediment', height: 2.6, ridge: 'z'}}],
    porch: [{z: 8, size: [9, 4], height: 4.8, facade: 'arcade', bays: 3, color: 0xc8c0b4, parapet: 'balustrade'}],
    palms: [{x: 13, z: 11, repeat: 'x', part: 'palm', height: 15, size: 6}],
  },
});

export const quitandinhaPalace = createBuilding({
  apron: 'garden',
  palette: {wall: 0xfaf4e4, accent: 0x805038, roof: 0x806860, material: 'plaster'},
  volumes: {
    wings: [
      {size: [40, 9], height: 4, facade: 'loggia'},
      {height: 6, facade: 'halfTimbered', roof: {type: 'hip', height: 4.6, dormers: 1}},
    ],
    center: [
      {z: 1, size: [13, 12], height: 5, facade: 'loggia'},
      {height: 9, facade: 'halfTimbered', roof: {type: 'pavilion', height: 8, dormers: 2}},
    ],
    gables: [{x: 15.6, z: 3, repeat: 'x', size: [7, 7], height: 11, facade: 'halfTimbered', roof: {type: 'gable', height: 5, ridge: 'z'}}],
    lake: [{z: 14, size: [30, 9], plan: 'round', height: 0.4, facade: 'basin'}],
  },
});
