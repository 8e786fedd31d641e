import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const parqueCentralTowers = createBuilding({
  palette: {wall: 0xd0ccc4, glass: 0x6098b8, material: 'concrete'},
  volumes: {
    podium: [{size: [36, 15], height: 4, facade: 'ribbons'}],
    towers: [
      {x: 11, repeat: 'x', size: 11, chamfer: 2.6, height: 14, facade: 'fins'},
      {height: 36, facade: 'curtainWall', pattern: 'bands'},
      {height: 2},
      {size: 7, sides: 8, height: 2.4, finial: 'mast'},
    ],
    cornerPiers: [{on: 'towers', x: 4.6, y: -54.4, z: 4.6, repeat: 'xz', size: 2, height: 50}],
  },
});

export const nationalPantheon = createBuilding({
  isSacred: true,
  palette: {wall: 0xf4dcd0, trim: 0xfcf8f0, roof: 0xb8b0a8},
  volumes: {
    nave: [{size: [18, 16], height: 8, facade: 'arches', roof: {type: 'hip', height: 2.4}}],
    centerTower: [
      {z: 8, size: 6, height: 15, facade: 'arches', rows: 2, bays: 1, corners: 'urns'},
      {size: 4.8, height: 6, facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 3.4, sides: 8, height: 3, facade: 'oculi', roof: {type: 'bellDome', height: 3}, finial: 'spike'},
    ],
    sideTowers: [
      {x: 8, z: 8, repeat: 'x', size: 4.4, height: 10, facade: 'arches', bays: 1},
      {size: 3.6, height: 4, facade: 'belfry', bays: 1, roof: {type: 'bellDome', height: 2.8}},
    ],
    mausoleum: [{z: -8, yaw: 90, outline: listPoints([-0.1, 0], [12, 0], [12, 28], [10.6, 28], [8, 17], [4, 11], [0, 9]), depth: 19, color: 'white'}],
  },
});
