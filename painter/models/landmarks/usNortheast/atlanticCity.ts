import {createBuilding, createLighthouse, listPoints} from '@veduta/painter/models/archetypes';

export const lucyTheElephant = createBuilding({
  apron: 'garden',
  palette: {wall: 0x9c9ca4, roof: 0xd8b050, trim: 0xf0e0b8, accent: 0xc83838, material: 'wood'},
  volumes: {
    legs: [{x: 4.6, z: 2.6, repeat: 'xz', size: 3.6, plan: 'round', height: 8}],
    body: [{x: -8.6, y: 11, roll: -90, profile: listPoints([0, 0], [3.8, 1.4], [5.2, 5], [5.2, 11], [4, 15], [0, 17]), isSmooth: true}],
    head: [{x: 9.4, y: 8.4, part: 'sphere', height: 8}],
    trunk: [{path: listPoints([12, 12, 0], [14.4, 9, 0], [14.8, 4, 0], [14.4, 0, 0]), isSmooth: true, thickness: [3.4, 2.6, 1.9, 1.6]}],
    tusks: [{repeat: 'z', path: listPoints([12, 9.6, 1.8], [14.6, 7.4, 2.6], [17.6, 7.6, 2.8]), isSmooth: true, thickness: [1, 0.8, 0.2], color: 'white'}],
    ears: [{x: 7.6, y: 8.6, z: 4.2, repeat: 'z', size: [4.4, 1], plan: 'round', height: 6.4, bulge: 0.3, taper: 0.9, color: 0x84848c}],
    eyes: [{x: 11.4, y: 13, z: 2.8, repeat: 'z', part: 'sphere', height: 1.1, color: 'dark'}],
    blanket: [{x: -0.6, y: 8, size: [7, 10.7], height: 4, color: 'accent', roof: {type: 'barrel', height: 4.5, ridge: 'x', color: 'accent'}}],
    howdah: [
      {x: -0.6, y: 16, size: 5.6, height: 1.4, color: 'accent'},
      {height: 3, facade: 'columns', roof: {type: 'concave', height: 3, pattern: 'flutes'}, finial: 'spike'},
    ],
  },
});

export const abseconLighthouse = createLighthouse({
  palette: {wall: 0xf4e8b8, accent: 0x34343c, roof: 0x34343c},
  shaft: {size: 7.4, height: 36, pattern: 'bands', stripeCount: 3},
  volumes: {
    keepersHouse: [{x: 9, z: 2, size: [10, 7], height: 5, facade: 'shuttered', color: 'white', roof: {type: 'gable', height: 3, color: 0xb85040}}],
  },
});
