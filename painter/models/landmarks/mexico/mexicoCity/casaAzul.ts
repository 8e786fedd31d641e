import {createBuilding} from '@veduta/painter/models/archetypes';

export const casaAzul = createBuilding({
  apron: 'garden',
  palette: {wall: 0x3c74e8, trim: 0xc05038, roof: 0xc8a890, glass: 0x48a078, material: 'concrete'},
  volumes: {
    streetWing: [{z: 8, size: [26, 5], height: 6.4}],
    sideWings: [{x: 10.5, z: -2.5, repeat: 'x', size: [5, 16], height: 6.2}],
    garden: [{z: -2.5, size: 16, height: 0.3, color: 'lawn'}],
    pyramid: [
      {x: 1, z: -5, size: 7, height: 6, taper: 0.4, facade: 'steps', rows: 4, color: 0xe0683c},
      {size: 2.6, height: 1.6, facade: 'stilts', color: 'wood', roof: {type: 'pyramid', height: 1.6, color: 0xc8a860}},
    ],
    courtyardTree: [{x: -5, z: -2, part: 'tree', height: 13, size: 8}],
  },
  features: [
    {type: 'portal', on: 'streetWing', size: [3.4, 5]},
    {type: 'window', on: 'streetWing', size: [2.4, 3.6], x: [-10, -5.4, 5.4, 10], y: 1.6},
    {type: 'window', on: 'sideWings', size: [2.4, 3.6], x: [-5, 0, 5], y: 1.6, faces: 'sides'},
    {type: 'panel', on: 'streetWing', size: [11, 1], x: [-7.5, 7.5]},
  ],
});
