import {createBridge, listPoints} from '@veduta/painter/models/archetypes';

export const cliftonSuspensionBridge = createBridge({
  site: 'gorge',
  length: [42, 52],
  deck: {height: 13, width: 3.8},
  palette: {wall: 0xb07860, trim: 0xe8dcc4, accent: 0xeef0ee},
  structure: {type: 'suspension', height: 11, pylon: 'none', at: [-0.34, 0.34]},
  buildings: [
    {
      at: [-0.34, 0.34],
      hasPier: true,
      volume: [
        {yaw: 90, outline: listPoints([0, 7.4], [0.9, 6.8], [1.5, 5.2], [1.7, 0], [3.7, 0], [2.7, 10], [0, 10]), depth: 3, color: 0xc2a888},
        {size: [5.4, 3], height: 2, taper: 0.95, color: 0xc2a888, facade: 'belfry', bays: 1},
        {size: [5.4, 3.2], height: 0.9, taper: 1.2, color: 'trim', roof: {type: 'hip', height: 0.6, color: 'trim'}},
      ],
    },
  ],
});
