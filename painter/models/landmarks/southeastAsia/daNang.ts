import {createBridge, listPoints} from '@veduta/painter/models/archetypes';

export const dragonBridge = createBridge({
  length: [48, 52],
  floodlight: 0xffc040,
  palette: {wall: 0xd8d8d0, accent: 0xf4b820},
  structure: {type: 'beam', count: 4},
  buildings: [
    {
      at: [0],
      volume: [
        {
          path: [
            [-22, 5, 0],
            [-18, 0.6, 0],
            [-12, 7, 0],
            [-6, 0.6, 0],
            [0, 9, 0],
            [6, 0.6, 0],
            [11, 7, 0],
            [16, 0.8, 0],
            [19, 6, 0],
          ],
          isSmooth: true,
          thickness: 1.9,
          color: 'accent',
        },
      ],
    },
    {
      at: [0],
      volume: [{x: 20, y: 5, outline: listPoints([-2, 0], [4, 0], [1, 1.4], [4.6, 2.6], [4, 3.6], [1, 3.6], [-3, 6], [-1.6, 3.4], [-4, 3.4]), depth: 1.8, color: 'accent'}],
    },
  ],
});
