import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const mosqueCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe0bc84, roof: 0xb88460, accent: 0xc05840},
  volumes: {
    prayerHall: [{x: 5, size: [26, 24], height: 6, pattern: 'ashlar', parapet: 'battlements'}],
    aisleRoofs: [{on: 'prayerHall', z: -9.8, row: {count: 8, step: [0, 0, 2.8]}, size: [24, 2.4], height: 0.3, roof: {type: 'gable', height: 1.3}}],
    nave: [{on: 'prayerHall', size: [6, 15], height: 7, facade: 'lancets', roof: {type: 'gable', height: 2}}],
    transept: [
      {on: 'prayerHall', size: [13, 6], height: 7.2, facade: 'arches', roof: {type: 'gable', height: 2}},
      {y: -2, size: 6, sides: 8, height: 3, roof: {type: 'pyramid', height: 2}},
    ],
    courtyard: [{x: -14, size: [12, 24], thickness: 1.4, height: 4.6, facade: 'loggia', pattern: 'stripes'}],
    orangeTrees: [{x: -14, z: -7, row: {count: 4, step: [0, 0, 4.8]}, part: 'tree', height: 5.6}],
    bellTower: [
      {x: -19, z: 3, size: 5.4, height: 14, pattern: 'ashlar'},
      {height: 4.6, facade: 'belfry', bays: 3, parapet: 'urns'},
      {size: 3.6, height: 4, facade: 'belfry', bays: 1},
      {size: 2.6, sides: 8, height: 3, facade: 'belfry', roof: {type: 'dome', height: 1.6, color: 'wall'}},
      {statue: 'figure', height: 2.2, color: 'wall'},
    ],
  },
  features: [{type: 'iwan', on: 'prayerHall', size: [4, 5.4], x: [-8, 0, 8], faces: 'all'}],
});

export const romanBridge = createBridge({
  length: [50, 58],
  isFootbridge: true,
  palette: {wall: 0xdcbc88},
  structure: {type: 'stone', count: 10},
  buildings: [
    {at: [0.45], hasPier: true, volume: [{size: 8, plan: 'cross', height: 10, pattern: 'ashlar', facade: 'slits', parapet: 'battlements'}]},
    {
      at: [-0.47],
      volume: [
        {yaw: 90, size: [8, 2.4], height: 6.6, facade: 'gate'},
        {size: [4, 2.2], height: 1, roof: {type: 'barrel', height: 1.4, ridge: 'z', color: 'wall'}},
      ],
    },
    {
      at: [0],
      volume: [
        {z: -2.4, size: 1.2, height: 1.8},
        {statue: 'figure', height: 2.6, hasWings: true, color: 'trim'},
      ],
    },
  ],
});
