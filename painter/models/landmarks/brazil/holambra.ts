import {createBuilding} from '@veduta/painter/models/archetypes';

export const windmill = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb86848, roof: 0x585c60, trim: 0xf8f4e8},
  volumes: {
    mill: [
      {size: 11, sides: 8, height: 9, taper: 0.92, facade: 'windows'},
      {size: 15, height: 0.4, color: 'wood', parapet: 'balustrade'},
      {size: 9, height: 13, taper: 0.58, facade: 'slits', color: 'trim', roof: {type: 'dome', height: 3}},
    ],
    sails: [{y: 23, z: 4.2, part: 'windmillSails', height: 24}],
    pinkFlowers: [{z: 11, repeat: 5, part: 'flowerBed', size: [5.6, 2.2], height: 0.8, color: 0xe85890}],
    yellowFlowers: [{z: -11, repeat: 5, part: 'flowerBed', size: [5.6, 2.2], height: 0.8, color: 0xf8d038}],
  },
});
