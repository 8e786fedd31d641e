import {createBuilding} from '@veduta/painter/models/archetypes';

export const monumentalClock = createBuilding({
  palette: {wall: 0xece4d0, roof: 0xa87050},
  volumes: {
    tower: [
      {size: 14, height: 1, taper: 0.86, facade: 'steps'},
      {size: 9, height: 7, pattern: 'rusticated'},
      {size: 8, height: 7.6, facade: 'pairedColumns', bays: 1},
      {size: 7.4, height: 6.4, facade: 'niches', rows: 1, bays: 1},
      {size: 6.8, height: 5.6, facade: 'clocks', corners: 'urns'},
      {size: 5.4, sides: 8, height: 1.6, facade: 'oculi', color: 'copper', roof: {type: 'bellDome', height: 4.6, color: 'copper'}, flag: 'MX'},
    ],
  },
  features: [
    {type: 'portal', on: 'tower', size: [3.2, 5], y: 1, faces: 'all'},
    {type: 'pediment', on: 'tower', size: [7, 1.8], y: 14.6, faces: 'all'},
  ],
});
