import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const stockyards = createBuilding({
  palette: {wall: 0xecdcb8, roof: 0xc05c3c, material: 'plaster'},
  volumes: {
    exchange: [{z: -5, size: [34, 9], height: 7.4, facade: 'windows', roof: {type: 'hip', height: 2.6}}],
    wings: [{x: 13.6, repeat: 'x', size: [7, 12], height: 7.4, facade: 'windows', roof: {type: 'dutchGable', height: 3.6, ridge: 'z'}}],
    center: [{z: -2, size: [9, 6], height: 8.6, facade: 'arches', rows: 2, roof: {type: 'dutchGable', height: 4, ridge: 'z'}, flag: 'US'}],
    cupolas: [
      {x: 6, z: -1, repeat: 'x', size: 2.8, height: 10},
      {height: 2.2, facade: 'belfry', roof: {type: 'dome', height: 1.6}},
    ],
    arcade: [{z: 2.4, size: [20, 3], height: 3.8, facade: 'arcade', bays: 7}],
    longhorns: [{x: -11, z: 10, row: {count: 4, step: [7.4, 0, 0]}, statue: 'cattle', height: 3.6, color: 0xa06038}],
    horns: [
      {
        x: -11,
        y: 3.7,
        z: 12.7,
        row: {count: 4, step: [7.4, 0, 0]},
        path: listPoints([-2.6, 0.9, 0], [-1.6, 0, 0], [1.6, 0, 0], [2.6, 0.9, 0]),
        isSmooth: true,
        thickness: 0.3,
        color: 'white',
      },
    ],
  },
});

export const tarrantCountyCourthouse = createBuilding({
  palette: {wall: 0xd8a08c, trim: 0xe4b8a4, roof: 0x8ca49c},
  volumes: {
    hall: [
      {size: [32, 13], height: 3.4, pattern: 'rusticated', facade: 'windows'},
      {height: 7.6, facade: 'pedimented', parapet: 'balustrade'},
    ],
    pavilions: [{x: 14, repeat: 'x', size: [7, 15], height: 11.4, facade: 'pilasters', rows: 2, roof: {type: 'pediment', height: 2, ridge: 'z'}}],
    tower: [
      {size: [10, 15], height: 12.4},
      {size: 7.6, height: 6, facade: 'pairedColumns', corners: 'urns'},
      {size: 5.6, height: 4.6, facade: 'clocks', roof: {type: 'dome', height: 4}, finial: 'lantern'},
    ],
  },
  features: [
    {type: 'portico', on: 'tower', size: [9.6, 7], y: 3.6},
    {type: 'stairs', on: 'tower', size: [9, 3.6], z: 3},
  ],
});
