import {createBridge, createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const spoonbridgeAndCherry = createBuilding({
  apron: 'garden',
  palette: {wall: 0xeef0f2, accent: 0xd81c30, material: 'gloss'},
  volumes: {
    pond: [{x: 3, size: [30, 17], plan: 'round', height: 0.5, facade: 'basin'}],
    handle: [{outline: listPoints([-19, 0], [-17, 0], [-8, 2.4], [-2, 2.2], [3, 0.6], [6, 0.8], [6, 1.6], [3, 1.6], [-2, 3.2], [-8, 3.4], [-19, 0.8]), depth: 2.4}],
    bowl: [{x: 9, y: 1.4, roll: 24, size: [6, 3], plan: 'round', height: 1.8, taper: [2.2, 2.6], bulge: 0.2}],
    cherry: [{x: 12.6, y: 5.2, part: 'sphere', height: 6.4, color: 'accent'}],
    stem: [{path: listPoints([12.6, 11.2, 0], [12, 14.4, 0], [9.6, 17.4, 0]), isSmooth: true, thickness: 0.45, color: 'dark'}],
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
