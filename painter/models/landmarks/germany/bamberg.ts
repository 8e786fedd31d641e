import {createBridge} from '@veduta/painter/models/archetypes';

export const oldTownHall = createBridge({
  length: [36, 42],
  isFootbridge: true,
  palette: {wall: 0xd0b890, roof: 0xb85c40, accent: 0xb87830},
  structure: {type: 'stone', count: 4},
  buildings: [
    {
      at: [0],
      hasPier: true,
      volume: [
        {yaw: 90, size: [6, 7], height: 5, facade: 'gate'},
        {height: 8, facade: 'pedimented', roof: {type: 'bellDome', height: 4, color: 0x606878}},
        {size: 2, sides: 8, height: 2, facade: 'belfry', roof: {type: 'onionDome', height: 3, color: 0x606878}},
      ],
    },
    {
      at: [0],
      volume: [
        {y: -3.6, z: 5, size: [4.6, 4], height: 3.6},
        {size: [6.6, 5], height: 6.6, color: 0xf8f0dc, facade: 'halfTimbered', roof: {type: 'hip', height: 3.6}},
      ],
    },
    {
      at: [0],
      volume: [
        {y: -3.6, z: -6.4, size: [6.6, 7], height: 3.6},
        {height: 8, color: 0xe8b890, facade: 'windows', pattern: 'mosaic', roof: {type: 'gable', height: 4, dormers: 1}},
      ],
    },
  ],
});
