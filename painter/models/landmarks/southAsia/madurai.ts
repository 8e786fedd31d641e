import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const meenakshiTemple = createBuilding({
  isSacred: true,
  palette: {wall: 0xe09c90, roof: 0x58b0a8, trim: 0xecd088, accent: 0x6c9cd4},
  volumes: {
    gopuram: [
      {size: [20, 12], height: 7, color: 0xd0bc98, facade: 'blindArches', rows: 2},
      {size: [19, 11], height: 3.2, tiers: 8, shrink: 0.92, facade: 'sculpted'},
      {size: [10.4, 5], height: 1, roof: {type: 'barrel', height: 3.6}},
    ],
    finials: [{on: 'gopuram', x: -3.6, y: 3.4, row: {count: 7, step: [1.2, 0, 0]}, profile: listPoints([0.2, 0], [0.45, 0.6], [0.15, 1.1], [0, 2]), sides: 6, color: 'gold'}],
    crests: [{on: 'gopuram', x: 5.4, yaw: 90, repeat: 'x', outline: listPoints([2.4, 0], [3.4, 2.2], [2.4, 4.6], [0.9, 5.2], [0, 6.6]), depth: 0.9}],
  },
  features: [
    {type: 'portal', on: 'gopuram', size: [4, 6.4]},
    {type: 'niche', on: 'gopuram', size: [1.8, 2.4], y: [7.2, 10.4, 13.6, 16.8, 20, 23.2, 26.4]},
  ],
});
