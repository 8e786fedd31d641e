import {createBridge} from '@veduta/painter/models/archetypes';

export const suspensionRailway = createBridge({
  length: [44, 46],
  deck: {height: 2.4, width: 5},
  palette: {wall: 0xd8c4a4, accent: 0x78b898, trim: 0xf8f0e0, roof: 0x687890},
  structure: {type: 'stone', count: 3},
  buildings: [
    {at: [0], volume: [{x: 23, y: 16.6, roll: 90, size: [2.2, 3], height: 46, facade: 'lattice', rows: 16, color: 'accent'}]},
    {at: [-0.33, 0.33], volume: [{y: -4.4, z: 6.4, repeat: 'z', size: 1, height: 20.6, taper: 1.6, shift: [0, -4.2], facade: 'lattice', rows: 8, color: 'accent'}]},
    {at: [-0.33, 0.33], volume: [{y: -5, z: 6.4, repeat: 'z', size: 2.6, height: 3.6, taper: 0.8, pattern: 'rusticated'}]},
    {
      at: [-0.13, 0.13],
      volume: [
        {y: 8.6, size: [11.4, 3.2], plan: 'rounded', height: 1.3, color: 0x48a8f0, hasCornice: false},
        {height: 0.3, color: 'white', hasCornice: false},
        {height: 2, facade: 'grid', rows: 1, bays: 6, color: 'white', hasCornice: false},
        {height: 0.8, taper: 0.88, color: 0x48a8f0, hasCornice: false},
      ],
    },
    {at: [-0.2, -0.06, 0.06, 0.2], volume: [{y: 13, size: [1, 0.6], height: 2.8, color: 'dark', hasCornice: false}]},
    {
      at: [-0.58, 0.58],
      volume: [
        {y: -2.4, yaw: 90, size: [10, 8], height: 9, facade: 'gate', opening: [0.55, 0.75]},
        {height: 10.4, facade: 'arches', rows: 2, bays: 3, color: 'trim', roof: {type: 'mansard', height: 3.4}},
      ],
    },
  ],
});
