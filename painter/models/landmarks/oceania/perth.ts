import {createBridge, createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const bellTower = createBuilding({
  palette: {wall: 0xc07848, glass: 0x70b8b0, material: 'metal'},
  volumes: {
    pool: [{size: [24, 16], plan: 'round', height: 0.5, facade: 'basin', color: 'granite'}],
    spire: [
      {size: 5.4, sides: 8, height: 19, facade: 'curtainWall', roof: {type: 'slab', height: 0.5, color: 'white'}},
      {size: 4.6, height: 28, taper: 0.03, facade: 'curtainWall'},
    ],
    sails: [{z: 1.6, yaw: 14, repeat: 'xz', outline: listPoints([-10.4, 3], [-9.6, 10], [-6.6, 17], [-1.4, 23], [-2.6, 13], [-2.4, 5]), depth: 1.6}],
    struts: [{repeat: 'x', path: listPoints([8, 0, 0], [8.6, 4, 3.4], [3, 0, 0], [8.6, 4, -3.4]), thickness: 0.6, color: 'white'}],
  },
});

export const matagarupBridge = createBridge({
  length: [48, 50],
  isFootbridge: true,
  palette: {wall: 0xd0d0cc, accent: 0xd0d0cc, material: 'metal'},
  structure: {type: 'beam', count: 3},
  buildings: [
    {
      at: [0],
      volume: [
        {
          path: listPoints([-24, 0, 3], [-17, 8, 2], [-9, -1, 3], [-4, 14, 1.6], [1, 20, 0], [6, 12, -2], [9, -1, -3], [17, 8, -2], [24, 0, -3]),
          isSmooth: true,
          thickness: 1.5,
          color: 'white',
        },
      ],
    },
    {
      at: [0],
      volume: [
        {
          path: listPoints([24, 0, 3], [17, 8, 2], [9, -1, 3], [4, 14, 1.6], [-1, 20, 0], [-6, 12, -2], [-9, -1, -3], [-17, 8, -2], [-24, 0, -3]),
          isSmooth: true,
          thickness: 1.5,
          color: 'dark',
        },
      ],
    },
    {at: [-0.08, -0.03, 0.03, 0.08], volume: [{repeat: 'z', path: listPoints([0, 0, 2.4], [0, 16, 1]), thickness: 0.15, color: 'steel'}]},
  ],
});
