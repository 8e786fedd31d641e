import {createBridge} from '@veduta/painter/models/archetypes';

export const adolpheBridge = createBridge({
  site: 'gorge',
  palette: {wall: 0xdcc8a0, accent: 0xdcc8a0},
  structure: {type: 'arch', coverage: 0.8},
  buildings: [
    {
      at: [0.48],
      volume: [
        {z: -5, size: 4, sides: 8, height: 10, facade: 'windows'},
        {sides: 4, size: 3.6, height: 3, facade: 'clocks', roof: {type: 'helm', height: 7, sides: 8, color: 'copper'}},
      ],
    },
  ],
});
