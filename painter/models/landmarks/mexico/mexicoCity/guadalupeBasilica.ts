import {createBuilding} from '@veduta/painter/models/archetypes';

export const guadalupeBasilica = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcd0b8, roof: 0x58b0a4, material: 'concrete'},
  volumes: {
    hall: [
      {size: 32, sides: 24, height: 4.6, facade: 'fins'},
      {size: 33, height: 1.4},
      {size: 32.6, height: 12, taper: 0.16, bulge: -0.26, shift: [0, -4], color: 'roof'},
      {size: 5.4, sides: 12, height: 4, taper: 0.7, color: 0xb89858, finial: 'cross'},
    ],
    porch: [{z: 15.6, size: [11, 3], height: 7.6}],
  },
  features: [
    {type: 'panel', on: 'porch', size: [0.9, 8], y: 4, color: 'gold'},
    {type: 'panel', on: 'porch', size: [4.6, 0.9], y: 9, z: 0.1, color: 'gold'},
    {type: 'portal', on: 'porch', size: [2.4, 3.6], x: [-3.4, 0, 3.4]},
  ],
});
