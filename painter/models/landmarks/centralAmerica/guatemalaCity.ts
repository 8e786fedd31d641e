import {createBuilding} from '@veduta/painter/models/archetypes';

export const nationalPalace = createBuilding({
  palette: {wall: 0xb0c4a8, trim: 0xccd8c0, roof: 0xa0ac98},
  volumes: {
    palace: [{size: [38, 14], height: 10, facade: 'arches', rows: 3, parapet: 'urns'}],
    cornerTowers: [{x: 17, z: 5, repeat: 'x', size: 6.4, height: 13.6, facade: 'arches', rows: 4, corners: 'pinnacles'}],
    center: [
      {z: 5, size: [13, 7], height: 5, facade: 'loggia', bays: 3},
      {height: 7, facade: 'colonnade'},
      {height: 3.4, facade: 'arches', corners: 'pinnacles', flag: [[0x4997d0, 0xffffff, 0x4997d0]]},
    ],
    fountain: [{z: 16, part: 'fountain', size: 8, height: 4}],
  },
});

export const reformerTower = createBuilding({
  palette: {wall: 0xa8b0b8, material: 'metal'},
  volumes: {
    legs: [{x: 6, z: 6, repeat: 'xz', size: 2.2, height: 8, shift: [-1.8, -1.8], facade: 'lattice', rows: 3}],
    tower: [
      {y: 8, size: 10.6, height: 34, taper: 0.14, bulge: -0.16, facade: 'lattice', rows: 9},
      {size: 2.6, height: 0.5},
      {size: 1.4, height: 2, roof: {type: 'pyramid', height: 1.4}, finial: 'beacon'},
    ],
  },
});
