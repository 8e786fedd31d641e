import {createBridge} from '@veduta/painter/models/archetypes';

export const amperaBridge = createBridge({
  palette: {wall: 0xc8c4b8, accent: 0xd83c30, trim: 0xd83c30, arch: 'flat', material: 'metal'},
  structure: {type: 'beam', count: 5},
  buildings: [
    {
      at: [-0.17, 0.17],
      hasPier: true,
      volume: [
        {yaw: 90, size: [7.4, 2.6], height: 16, facade: 'gate', opening: [0.68, 0.94], color: 'accent'},
        {height: 3.6, facade: 'clocks', color: 'accent'},
      ],
    },
  ],
});
