import {createBuilding} from '@veduta/painter/models/archetypes';

export const basilica = createBuilding({
  isSacred: true,
  palette: {wall: 0xcc8060, trim: 0xdc9c7c, roof: 0x6898b8, material: 'brick'},
  volumes: {
    naves: [{z: 9.6, repeat: 4, size: [10, 11], height: 10, facade: 'arches', roof: {type: 'gable', height: 3, ridge: 'z'}}],
    dome: [
      {size: 13, height: 13},
      {size: 11.4, sides: 16, height: 4, facade: 'arches', roof: {type: 'dome', height: 6, color: 0x78a8a0}, finial: 'lantern'},
    ],
    cornerChapels: [{x: 8, z: 8, repeat: 'xz', size: 6, height: 6, facade: 'arches', roof: {type: 'hip', height: 1.6}}],
    tower: [
      {x: -19, z: 11, size: 5.4, height: 26, facade: 'windows'},
      {height: 4.6, facade: 'clocks', roof: {type: 'pyramid', height: 2.4}, finial: 'cross'},
    ],
  },
  features: [{type: 'portal', on: 'naves', size: [5.4, 8], z: 0.2}],
});
