import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  hill: {height: 9, cover: 'forest', summitRadius: 19},
  palette: {wall: 0xcc8468, trim: 0xdca488, roof: 0x687080},
  volumes: {
    terrace: [{size: [32, 14], height: 4, facade: 'rampart'}],
    friedrichWing: [{on: 'terrace', size: [10, 6], height: 9, facade: 'pedimented', roof: {type: 'gable', height: 4.4}}],
    gables: [{on: 'friedrichWing', x: 2.5, z: 2, repeat: 'x', size: [3.4, 2.4], height: 2, facade: 'windows', roof: {type: 'dutchGable', height: 3, ridge: 'z'}}],
    englishWing: [{on: 'terrace', x: -9.4, z: 3, size: [8.6, 1], height: 3.6, tiers: 2, facade: 'viaduct', bays: 5, opening: [0.5, 0.75]}],
    ruinedHall: [{on: 'terrace', x: 8.6, z: -1, size: [7, 9], thickness: 0.8, height: 8, facade: 'belfry', rows: 3}],
    bellTower: [
      {x: 14, z: 4, size: 6.4, sides: 12, height: 10, pattern: 'ashlar'},
      {size: 5.6, sides: 8, thickness: 0.7, height: 4.4, tiers: 2, shrink: 0.85, facade: 'belfry', bays: 2},
    ],
    thickTower: [{x: -16, z: 3, size: [8, 6], plan: 'crescent', thickness: 1.4, height: 11, pattern: 'ashlar', hasCornice: false}],
  },
});

export const oldBridge = createBridge({
  length: [44, 52],
  isFootbridge: true,
  palette: {wall: 0xc87c64, roof: 0x606878, accent: 0xdca890},
  structure: {type: 'stone', count: 6},
  buildings: [
    {
      at: [-0.43],
      hasPier: true,
      volume: [
        {z: 3.6, repeat: 'z', size: 3.8, sides: 12, height: 10, color: 'white', pattern: 'stripes', facade: 'slits', bays: 4, roof: {type: 'helm', height: 6}, finial: 'spike'},
      ],
    },
    {
      at: [-0.43],
      volume: [
        {yaw: 90, size: [4.6, 2.6], height: 5.4, facade: 'gate'},
        {height: 2.4, color: 'white', facade: 'windows', roof: {type: 'gable', height: 1.6}},
      ],
    },
    {
      at: [-0.17, 0.33],
      volume: [
        {z: 2.6, size: 1.8, height: 2},
        {statue: 'figure', height: 3.4, color: 'granite'},
      ],
    },
  ],
});
