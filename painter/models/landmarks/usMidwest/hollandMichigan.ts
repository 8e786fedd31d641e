import {createBuilding} from '@veduta/painter/models/archetypes';

export const deZwaanWindmill = createBuilding({
  apron: 'garden',
  palette: {wall: 0xa86048, roof: 0x686460, trim: 0xf4f0e4},
  volumes: {
    mill: [
      {size: 10, sides: 8, height: 8, taper: 0.92, facade: 'windows'},
      {size: 14, height: 0.4, color: 'wood', parapet: 'balustrade'},
      {size: 8.4, height: 12, taper: 0.56, color: 0x8c8478, roof: {type: 'dome', height: 3}},
    ],
    sails: [{y: 21, z: 4, part: 'windmillSails', height: 23}],
    redTulips: [{x: -12, z: 10, row: {count: 3, step: [10, 0, 0]}, part: 'flowerBed', size: [4, 5.4], height: 0.7, color: 0xe03848}],
    yellowTulips: [{x: -7, z: 10, row: {count: 3, step: [10, 0, 0]}, part: 'flowerBed', size: [4, 5.4], height: 0.7, color: 0xf8d038}],
  },
});

export const bigRedLighthouse = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xd43830, trim: 0xe04c40, roof: 0x585c68, material: 'wood'},
  volumes: {
    pier: [{size: [24, 17], height: 1.4, color: 'granite'}],
    gables: [{x: 3.6, y: 1.4, repeat: 'x', size: [7.2, 12], height: 7.4, facade: 'windows', roof: {type: 'gable', height: 5.4, ridge: 'z'}}],
    tower: [
      {y: 8, z: 2, size: 4.4, height: 9, facade: 'windows', bays: 1, parapet: 'gallery'},
      {size: 2.4, sides: 8, height: 2.2, color: 'glass', roof: {type: 'pyramid', height: 1.4}, finial: 'beacon'},
    ],
  },
});
