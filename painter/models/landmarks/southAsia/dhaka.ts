import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const ahsanManzil = createBuilding({
  apron: 'garden',
  palette: {wall: 0xec9890, trim: 0xf8c8bc, roof: 0xe48c84, material: 'plaster'},
  volumes: {
    palace: [
      {size: [38, 12], height: 9, facade: 'loggia', rows: 2, parapet: 'urns'},
      {size: 8, sides: 8, height: 4, facade: 'arches', roof: {type: 'pointedDome', height: 6, ribs: 'trim'}, finial: 'spike'},
    ],
    porch: [
      {z: 6.6, size: [10, 3], height: 4.4},
      {height: 5.4, facade: 'loggia', bays: 3, corners: 'pinnacles'},
    ],
  },
  features: [{type: 'stairs', on: 'porch', size: [9, 4.4]}],
});

export const parliament = createBuilding({
  palette: {wall: 0xbcb4a4, accent: 0xe8e4d8, material: 'concrete'},
  volumes: {
    lake: [{size: 35, sides: 8, height: 0.6, facade: 'basin', color: 0xb86c50}],
    chamber: [
      {size: 22, sides: 8, height: 11, color: 0x58544c},
      {size: 13, height: 6, facade: 'oculi', pattern: 'stripes'},
    ],
    screens: [{z: 12.6, repeat: 4, outline: listPoints([5, 0], [5, 13], [0, 13]), holes: [listPoints([-3, 2], [3, 2], [0, 11])], depth: 2.6}],
    drums: [{x: 9, z: 9, repeat: 'xz', size: 8.6, plan: 'round', height: 13.2, pattern: 'stripes'}],
  },
});
