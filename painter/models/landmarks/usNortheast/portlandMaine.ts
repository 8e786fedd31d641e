import {createLighthouse} from '@veduta/painter/models/archetypes';

export const portlandHeadLight = createLighthouse({
  lanternColor: 0x30343c,
  hill: {height: 4, cover: 'rock', summitRadius: 16},
  palette: {wall: 0xf8f6f0, roof: 0xc04c3c},
  shaft: {size: 6.4, height: 21},
  volumes: {
    keepersHouse: [{x: -9, z: 1, size: [10, 8], height: 5.4, facade: 'windows', roof: {type: 'gable', height: 4, dormers: 1}}],
    crossGable: [{x: -10, z: 4, size: [5, 5], height: 5.4, facade: 'arches', roof: {type: 'gable', height: 3.4, ridge: 'z'}}],
    fogSignalHouse: [{x: 6.4, z: 2, size: [6, 5], height: 3, facade: 'windows', roof: {type: 'hip', height: 2}}],
  },
});
