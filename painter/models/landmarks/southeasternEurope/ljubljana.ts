import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const dragonBridge = createBridge({
  palette: {wall: 0xdcd8c8},
  length: [42, 46],
  structure: {type: 'stone', count: 1},
  buildings: [
    {
      at: [-0.3, 0.3],
      hasPier: true,
      volume: [
        {z: 3.4, repeat: 'z', size: 2.6, height: 3.6},
        {statue: 'bird', height: 8, color: 'copper'},
      ],
    },
  ],
});

export const castle = createBuilding({
  hill: {height: 12, cover: 'forest', summitRadius: 16},
  palette: {wall: 0xdcd0b8, roof: 0xa86048},
  volumes: {
    wings: [{size: [24, 17], thickness: 4, height: 6, facade: 'windows', roof: {type: 'hip', height: 2.6}}],
    viewingTower: [
      {x: -5, z: 6.6, size: 4.6, height: 12, color: 'white', facade: 'slits'},
      {height: 4, color: 'white', facade: 'clocks', parapet: 'machicolations', flag: [[0xffffff], [0x38a050]]},
    ],
    archersTower: [{x: 11, z: 7, size: 6.4, plan: 'round', height: 7.4, facade: 'slits', roof: {type: 'pyramid', height: 3.6}}],
  },
});
