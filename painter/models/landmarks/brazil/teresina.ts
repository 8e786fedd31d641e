import {createBridge} from '@veduta/painter/models/archetypes';

export const cableStayedBridge = createBridge({
  palette: {wall: 0xd8d4cc, accent: 0xf4f4f0, glass: 0x58a0b0, material: 'concrete'},
  structure: {type: 'cableStayed', height: 27, at: [0], pylon: 'invertedY'},
  buildings: [
    {
      at: [0],
      volume: [
        {y: 26, size: 4, plan: 'round', height: 1.2, taper: [2.4, 1.8], color: 'accent'},
        {height: 2.4, facade: 'curtainWall', roof: {type: 'dome', height: 1.2, color: 'accent'}, finial: 'mast'},
      ],
    },
  ],
});
