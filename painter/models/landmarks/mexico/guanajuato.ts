import {createBuilding} from '@veduta/painter/models/archetypes';

export const basilica = createBuilding({
  isSacred: true,
  palette: {wall: 0xf4b830, trim: 0xc06848, roof: 0xb8402c, material: 'plaster'},
  volumes: {
    nave: [{size: [11, 24], height: 11, facade: 'oculi'}],
    transept: [
      {z: -5, size: [20, 8], height: 11.2},
      {size: 8, sides: 8, height: 3.6, facade: 'arches', roof: {type: 'dome', height: 4.6}, finial: 'lantern'},
    ],
    front: [{against: 'nave', size: [8, 2], height: 12, roof: {type: 'dutchGable', height: 3, ridge: 'z'}}],
    bellTower: [
      {x: -6.4, z: 11, size: 5, height: 13, pattern: 'quoins'},
      {size: 4.6, height: 4.6, tiers: 2, shrink: 0.8, facade: 'belfry', bays: 1},
      {size: 2.8, sides: 8, height: 0.8, roof: {type: 'dome', height: 2}, finial: 'cross'},
    ],
    clockTower: [
      {x: 6.2, z: 11, size: 4.4, height: 10, pattern: 'quoins'},
      {height: 3.6, facade: 'clocks'},
      {size: 3.6, height: 4, facade: 'belfry', bays: 1, roof: {type: 'bellDome', height: 3}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'frontispiece', on: 'front', size: [5.6, 11], color: 0xdca890},
    {type: 'stairs', on: 'front', size: [10, 1]},
  ],
});

export const university = createBuilding({
  palette: {wall: 0xe8ece0, roof: 0xc8c8bc},
  volumes: {
    hall: [
      {size: [26, 10], height: 8, pattern: 'ashlar'},
      {height: 12, facade: 'windows', parapet: 'pinnacles'},
    ],
    center: [{z: 1.4, size: [11, 10], height: 23, parapet: 'battlements', corners: 'pinnacles'}],
  },
  features: [
    {type: 'stairs', on: 'center', size: [12, 8]},
    {type: 'frontispiece', on: 'center', size: [7, 13], y: 8},
  ],
});
