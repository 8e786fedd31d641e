import {createBuilding} from '@veduta/painter/models/archetypes';

export const flameTowers = createBuilding({
  floodlight: 0xff8848,
  palette: {wall: 0xd8dce0, glass: 0x5890c8, material: 'metal'},
  volumes: {
    podium: [{size: 29, plan: 'round', height: 3, facade: 'ribbons'}],
    flames: [
      {x: 9, repeat: 3, size: [11, 9], plan: 'round', height: 22, taper: 0.96, bulge: 0.1, shift: [1, 0], facade: 'curtainWall'},
      {height: 14, taper: 0.58, bulge: 0.05, shift: [-1.6, 0], facade: 'curtainWall'},
      {height: 11, taper: 0.04, shift: [-3, 0], facade: 'curtainWall'},
    ],
  },
});

export const maidenTower = createBuilding({
  palette: {wall: 0xccb48c, accent: 0xac946c},
  volumes: {
    tower: [
      {size: 13, plan: 'round', height: 10, taper: 0.97, pattern: 'ashlar'},
      {height: 14, taper: 0.97, pattern: 'bands', stripeCount: 23},
    ],
    buttress: [
      {x: 7.6, size: [10, 5], plan: 'rounded', height: 10, pattern: 'ashlar'},
      {height: 13.4, pattern: 'bands', stripeCount: 23},
    ],
    bazaarArcade: [{z: 11, size: [20, 2], height: 3.4, facade: 'viaduct', bays: 6}],
  },
});
