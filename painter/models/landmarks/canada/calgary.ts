import {createBridge, createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const calgaryTower = createBuilding({
  apron: 'round',
  palette: {wall: 0xe8e4dc, accent: 0xd83834, material: 'concrete'},
  volumes: {
    tower: [
      {size: 13, plan: 'round', height: 3, facade: 'curtainWall'},
      {size: 6.4, height: 43, taper: 0.56, bulge: -0.06},
      {height: 2, taper: 2.8},
      {size: 10.6, height: 1.8, taper: 1.1, color: 'accent'},
      {height: 1.6, facade: 'curtainWall'},
      {size: 12, height: 1.6, taper: 0.86, color: 'accent', roof: {type: 'dome', height: 2, color: 'white'}},
      {size: 2.4, height: 2.4},
      {profile: listPoints([1.3, 0], [1, 1.2], [0, 3]), color: 0xffa030},
    ],
  },
});

export const peaceBridge = createBridge({
  isFootbridge: true,
  length: [42, 44],
  palette: {wall: 0xd0ccc4, accent: 0xdc2c30, material: 'metal'},
  structure: {type: 'beam', count: 1},
  buildings: [
    {
      at: [-0.4, -0.3, -0.2, -0.1, 0, 0.1, 0.2, 0.3, 0.4],
      volume: [
        {
          repeat: 'z',
          path: listPoints([-4.3, -0.6, 2.6], [-2.6, 2, 3.6], [-1.2, 4.2, 2.2], [0, 4.8, 0], [1.2, 4.2, -2.2], [2.6, 2, -3.6], [4.3, -0.6, -2.6]),
          isSmooth: true,
          thickness: 0.7,
          color: 'accent',
        },
      ],
    },
  ],
});

export const theBow = createBuilding({
  palette: {wall: 0xe0e4e8, glass: 0x6098c8, material: 'metal'},
  volumes: {
    tower: [
      {
        plan: listPoints([-13, -4], [-10, -6], [-5, -2.6], [0, -1.6], [5, -2.6], [10, -6], [13, -4], [11, 2], [6, 6], [0, 7.4], [-6, 6], [-11, 2]),
        height: 48,
        facade: 'diagrid',
        rows: 7,
      },
    ],
  },
});
