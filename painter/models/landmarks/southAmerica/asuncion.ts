import {createBuilding} from '@veduta/painter/models/archetypes';

export const lopezPalace = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf8e0d8, trim: 0xfcfaf4, roof: 0xb0a8a4},
  volumes: {
    palace: [
      {size: [38, 17], plan: 'court', height: 4.6, facade: 'loggia'},
      {height: 4.8, facade: 'arches', parapet: 'balustrade'},
    ],
    center: [
      {z: -1, size: [10, 9], height: 4.6, facade: 'arcade', bays: 3},
      {height: 5.6, facade: 'colonnade'},
      {size: 6, height: 5, facade: 'arches', corners: 'pinnacles'},
      {size: 4.6, height: 4.6, facade: 'arches', corners: 'pinnacles', flag: [[0xd52b1e], [0xffffff], [0x0038a8]]},
    ],
  },
});
