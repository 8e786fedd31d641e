import {createBuilding} from '@veduta/painter/models/archetypes';

export const hongyaCave = createBuilding({
  site: 'waterfront',
  floodlight: 0xffb848,
  palette: {wall: 0xe0b070, trim: 0x94482c, roof: 0x60646c, material: 'wood'},
  volumes: {
    cliff: [{z: -6, size: [36, 8], height: 17, facade: 'cliff', color: 0x989480}],
    lowerHouses: [
      {x: -12, z: 5, row: {count: 3, step: [12, 0, 0]}, size: [8.4, 5], height: 3.4, facade: 'stilts', color: 'trim'},
      {height: 2.6, tiers: 2, facade: 'slits', roof: {type: 'curved', height: 1.6}},
    ],
    upperHouses: [
      {x: -11, row: {count: 3, step: [11, 0, 0]}, size: [9, 6], height: 14, facade: 'windows'},
      {height: 2.6, tiers: 2, shrink: 0.84, facade: 'timber', roof: {type: 'curved', height: 1.8}},
    ],
  },
});

export const rafflesCity = createBuilding({
  palette: {wall: 0xdce0e4, glass: 0x78a4b8, material: 'metal'},
  volumes: {
    podium: [{size: [36, 20], plan: 'rounded', height: 3.4, facade: 'ribbons', roof: {type: 'slab', height: 0.3, color: 'lawn'}}],
    southTowers: [{x: -12.6, z: 4, row: {count: 4, step: [8.4, 0, 0]}, size: [4.8, 6.4], height: 32, taper: [1, 0.7], bulge: 0.06, facade: 'fins'}],
    northTowers: [{x: 4.6, z: -5, repeat: 'x', size: [5.4, 7], height: 48, taper: [1, 0.5], bulge: 0.08, facade: 'fins'}],
    skybridge: [{x: 17, y: 33.6, z: 4, roll: 90, size: 4.6, plan: 'round', height: 34, facade: 'curtainWall', pattern: 'bands'}],
  },
});
