import {createBridge, createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const spoonbridgeAndCherry = createBuilding({
  apron: 'garden',
  palette: {wall: 0xeef0f2, accent: 0xd81c30, material: 'gloss'},
  volumes: {
    pond: [{x: 3, size: [30, 17], plan: 'round', height: 0.5, facade: 'basin'}],
    handle: [{outline: listPoints([-16, 0], [-14, 0], [-8, 4.4], [-2, 4.4], [3, 2.4], [6, 2.8], [6, 4], [3, 3.8], [-2, 5.8], [-8, 5.8], [-16, 1]), depth: 2.6}],
    bowl: [{x: 8, y: 3, roll: 34, size: [6, 3], plan: 'round', height: 2, taper: [2.2, 2.6], bulge: 0.2, hasCornice: false}],
    cherry: [{x: 10.6, y: 7.4, part: 'sphere', height: 7.6, color: 'accent'}],
    stem: [{path: listPoints([10.6, 14.6, 0], [10, 19, 0], [7.4, 22.4, 0]), isSmooth: true, thickness: 0.5, color: 'dark'}],
    islet: [{x: 5, size: [9, 6], plan: 'round', height: 2.8, taper: 0.4, color: 'lawn'}],
  },
});

export const stoneArchBridge = createBridge({
  isFootbridge: true,
  palette: {wall: 0xdcc498},
  deck: {height: 4, width: 5},
  structure: {type: 'stone', count: 9},
  buildings: [
    {
      at: [-0.4, -0.2, 0, 0.2, 0.4],
      volume: [
        {z: 2.3, repeat: 'z', size: 0.4, height: 3, color: 'dark'},
        {part: 'sphere', height: 0.8, color: 'white'},
      ],
    },
  ],
});

export const foshayTower = createBuilding({
  palette: {wall: 0xe0d4b8},
  volumes: {
    podium: [{size: [20, 16], height: 4, facade: 'windows'}],
    obelisk: [
      {y: 4, size: 11, height: 39, taper: 0.7, facade: 'windows'},
      {height: 3.2, taper: 0.97, roof: {type: 'stepped', height: 4, color: 'wall'}, finial: 'mast'},
    ],
  },
});
