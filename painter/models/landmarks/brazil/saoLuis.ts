import {createBuilding} from '@veduta/painter/models/archetypes';

export const lionsPalace = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xfcf8f0, roof: 0xc06844, material: 'plaster'},
  volumes: {
    rampart: [{size: [42, 22], height: 3, taper: 0.96, facade: 'rampart', color: 0xc0b098}],
    palace: [{y: 3, z: -3, size: [36, 11], height: 8.6, facade: 'pedimented', parapet: 'balustrade', roof: {type: 'hip', height: 2.6}}],
    pavilions: [{x: -15, y: 3, z: 2.6, row: {count: 3, step: [15, 0, 0]}, size: [7, 2], height: 9, facade: 'pilasters', rows: 2, roof: {type: 'pediment', height: 2, ridge: 'z'}}],
    lions: [
      {x: 4.6, y: 3, z: 7.4, repeat: 'x', size: [2, 3.6], height: 1.4},
      {statue: 'lion', height: 3},
    ],
    palms: [{x: 11, y: 3, z: 8, repeat: 'x', part: 'palm', height: 12, size: 6}],
  },
});
