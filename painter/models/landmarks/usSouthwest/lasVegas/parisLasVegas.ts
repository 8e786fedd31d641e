import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const parisLasVegas = createBuilding({
  palette: {wall: 0xf0e0c4, roof: 0x5c7ca4, accent: 0xe8b848},
  volumes: {
    hotel: [{z: -9, size: [34, 7], height: 20, facade: 'windows', roof: {type: 'mansard', height: 3.4}}],
    pavilion: [{z: -8, size: [9, 8], height: 23, facade: 'windows', roof: {type: 'pavilion', height: 5}}],
    legs: [
      {x: -5, z: 5, size: 13, height: 7, taper: 0.58, facade: 'lattice', rows: 2, color: 0x9c8064},
      {size: 8.8, height: 0.9, color: 0x9c8064},
      {size: 6.8, height: 8, taper: 0.56, facade: 'lattice', rows: 3, color: 0x9c8064},
      {size: 4.8, height: 0.8, color: 0x9c8064},
      {size: 3.5, height: 22, taper: 0.3, facade: 'lattice', rows: 9, color: 0x9c8064},
      {size: 2.2, height: 1.6, color: 0x9c8064, finial: 'mast'},
    ],
    balloon: [
      {x: 11, z: 8, size: 4, height: 5, facade: 'gate'},
      {profile: listPoints([1, 0], [1.8, 1.6], [4.4, 5], [5, 7.6], [3.6, 10.6], [0, 12]), isSmooth: true, color: 0x2c64c8, pattern: 'flutes'},
    ],
  },
});
