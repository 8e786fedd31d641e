import {createBuilding} from '@veduta/painter/models/archetypes';

export const stJosephsChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xc4b0a0, material: 'concrete'},
  volumes: {
    church: [
      {size: 20, height: 7, facade: 'fins', roof: {type: 'slab', height: 0.5, color: 'trim'}},
      {size: 16, plan: 'redented', height: 5, facade: 'fins'},
      {size: 11, sides: 8, height: 4, taper: 0.7},
      {height: 7, tiers: 4, facade: 'fins', bays: 16, hasCornice: true},
      {size: 5.6, height: 3, tiers: 2, shrink: 0.65, facade: 'belfry', finial: 'cross'},
    ],
  },
});

export const volcan = createBuilding({
  palette: {wall: 0xf8f8f4, material: 'concrete'},
  volumes: {
    theater: [{x: -6, size: 26, plan: 'round', height: 15, taper: 0.42, bulge: -0.13, shift: [-2, 0], slope: 4}],
    library: [
      {x: 14, z: 6, size: 15, plan: 'round', height: 3, taper: 0.8, facade: 'slits'},
      {height: 4, bulge: -0.06},
    ],
    pool: [{x: -2, z: 16, size: [20, 5], height: 0.4, facade: 'basin'}],
  },
});
