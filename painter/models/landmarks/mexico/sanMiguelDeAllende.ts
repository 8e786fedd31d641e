import {createBuilding} from '@veduta/painter/models/archetypes';

export const parroquia = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xeca490, trim: 0xf4bca8, roof: 0xe09884, arch: 'pointed'},
  volumes: {
    nave: [
      {z: -5, size: [12, 20], height: 10, color: 0xe8a850},
      {z: -4, size: 7, sides: 8, height: 3, roof: {type: 'dome', height: 4, color: 0xc05c40}},
    ],
    tower: [
      {z: 8, size: 9, height: 13, facade: 'lancets', bays: 1, rows: 2, corners: 'pinnacles'},
      {size: 7, sides: 8, height: 8, facade: 'lancets', corners: 'pinnacles'},
      {size: 5, height: 6, facade: 'belfry', corners: 'pinnacles'},
      {size: 3.2, height: 4, facade: 'belfry', roof: {type: 'spire', height: 7}, finial: 'cross'},
    ],
    sideTowers: [
      {x: 6.6, z: 8, repeat: 'x', size: 4.4, height: 11, facade: 'lancets', bays: 1, rows: 2, corners: 'pinnacles'},
      {size: 3.2, sides: 8, height: 5, facade: 'belfry', corners: 'pinnacles', roof: {type: 'spire', height: 7}},
    ],
  },
  features: [{type: 'portal', on: 'tower', size: [4, 6.4], z: 0.3}],
});
