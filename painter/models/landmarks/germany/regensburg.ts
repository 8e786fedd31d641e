import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xd0c8b0, roof: 0xb86850, arch: 'pointed'},
  volumes: {
    aisles: [{z: -6, size: [15, 18], height: 8, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{z: -3.6, size: [7, 23], height: 15, facade: 'lancets', rows: 2, roof: {type: 'gable', height: 5.6}}],
    towers: [
      {x: 5.6, z: 5.4, repeat: 'x', size: 5.6, height: 20, facade: 'lancets', bays: 2, rows: 3, corners: 'buttresses'},
      {size: 4.6, sides: 8, height: 6, facade: 'belfry', parapet: 'gables', roof: {type: 'spire', height: 13, isOpenwork: true, color: 'wall'}},
    ],
    porch: [{z: 9, yaw: 180, plan: 'triangle', size: [5, 3], height: 6, facade: 'loggia', corners: 'pinnacles'}],
    gableTurret: [{y: 17, z: 8, size: 1.2, sides: 8, height: 4.4, roof: {type: 'spire', height: 2.4, color: 'wall'}}],
  },
});

export const stoneBridge = createBridge({
  length: [48, 56],
  isFootbridge: true,
  palette: {wall: 0xc8bca0, roof: 0xb85c40},
  structure: {type: 'stone', count: 8},
  buildings: [
    {
      at: [-0.45],
      hasPier: true,
      volume: [
        {yaw: 90, size: [5.4, 4.4], height: 5, facade: 'gate', color: 0xf0dcb8},
        {height: 4.4, facade: 'windows', color: 0xf0dcb8},
        {height: 3.6, facade: 'clocks', color: 0xf0dcb8, roof: {type: 'pyramid', height: 3.6}, finial: 'lantern'},
      ],
    },
    {at: [-0.45], volume: [{y: -3.6, z: -6.6, size: [7, 8], height: 8, color: 0xe8dcc8, facade: 'windows', roof: {type: 'gable', height: 7, dormers: 3}}]},
  ],
});
