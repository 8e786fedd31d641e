import {createBridge, createStadium} from '@veduta/painter/models/archetypes';

export const arena = createStadium({
  palette: {wall: 0xdcbca4, accent: 0xc8b8a8},
  bowl: {size: [38, 30], plan: 'round', height: 8, facade: 'loggia', rows: 2, bays: 12},
  field: 'sand',
  volumes: {
    outerWing: [{x: -11, z: 14.6, yaw: -27, size: [10, 1.2], height: 4.2, tiers: 3, facade: 'viaduct', bays: 4}],
  },
});

export const castelvecchioBridge = createBridge({
  length: [42, 44],
  isFootbridge: true,
  deck: {height: 4, width: 4.4},
  palette: {wall: 0xc07050, trim: 0xe4d0b8, roof: 0xb86848, material: 'brick'},
  structure: {type: 'stone', count: 3},
  buildings: [
    {at: [0], volume: [{z: 2.2, repeat: 'z', size: [42, 0.7], height: 1.6, hasCornice: false, parapet: 'battlements'}]},
    {at: [-0.167, 0.167], hasPier: true, volume: [{z: 3, repeat: 'z', size: 3.6, sides: 6, height: 4, parapet: 'battlements'}]},
    {
      at: [-0.46],
      hasPier: true,
      volume: [
        {yaw: 90, size: 6, height: 5, facade: 'gate'},
        {height: 12, facade: 'slits', pattern: 'ashlar', parapet: 'battlements'},
      ],
    },
  ],
});
