import {createBuilding} from '@veduta/painter/models/archetypes';

export const chamberOfCommerce = createBuilding({
  palette: {wall: 0xc47458, trim: 0xf0e2c4, roof: 0x687488, accent: 0xf0e2c4},
  volumes: {
    exchange: [
      {size: [26, 13], height: 4, color: 'trim', facade: 'loggia'},
      {height: 7, facade: 'pilasters', rows: 2, roof: {type: 'hip', height: 6, dormers: 2}},
    ],
    gables: [{on: 'exchange', x: -2, z: 4.6, row: {count: 3, step: [6, 0, 0]}, size: 4, height: 1.4, color: 'trim', roof: {type: 'dutchGable', height: 3.6, ridge: 'z'}}],
    belfry: [
      {x: -10.6, z: 5, size: 5.6, height: 23, facade: 'mullioned', bays: 1, pattern: 'quoins', parapet: 'gallery'},
      {height: 5.6, color: 'trim', facade: 'clocks', corners: 'turrets', roof: {type: 'bellDome', height: 4}},
      {size: 2.6, sides: 8, height: 3, facade: 'belfry', color: 'trim', roof: {type: 'helm', height: 6}, finial: 'spike'},
    ],
    goddess: [
      {x: 6, z: 14, size: 6, sides: 12, height: 0.7, facade: 'basin', color: 'trim'},
      {size: 1.5, height: 7, color: 'granite'},
      {statue: 'figure', height: 3.4, headdress: 'crown'},
    ],
  },
});

export const cityHallBelfry = createBuilding({
  palette: {wall: 0xbc644c, trim: 0xe8dcc4, roof: 0x707884, material: 'brick'},
  volumes: {
    hall: [{x: 5, size: [24, 9], height: 8, facade: 'mullioned', roof: {type: 'gable', height: 5}}],
    gables: [{x: -2, z: 3, row: {count: 3, step: [7.4, 0, 0]}, size: [5.4, 4], height: 8.6, facade: 'mullioned', roof: {type: 'steppedGable', height: 5.4, ridge: 'z'}}],
    belfry: [
      {x: -10, z: 3, size: 6.6, height: 7, taper: 0.8, color: 'trim', pattern: 'ashlar'},
      {height: 27, facade: 'fins', bays: 3, parapet: 'gallery'},
      {size: 4.8, height: 4.4, facade: 'clocks', corners: 'pinnacles'},
      {size: 4, height: 3, tiers: 2, shrink: 0.75, color: 'trim', facade: 'belfry'},
      {height: 0, roof: {type: 'bellDome', height: 4.4}, finial: 'beacon'},
    ],
  },
});
