import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const phaThatLuang = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xe8b840, trim: 0xf4cc58, roof: 0xe8b840},
  volumes: {
    stupa: [
      {size: 29, height: 2.6, tiers: 2, shrink: 0.76, parapet: 'battlements', corners: 'pinnacles'},
      {size: 13, height: 2, roof: {type: 'dome', height: 5}},
      {profile: listPoints([3, 0], [2, 1.4], [2.8, 2.6], [1.6, 3.4], [2, 6], [0.9, 11], [1.3, 11.6], [0, 18]), sides: 4},
    ],
    smallStupas: [{x: -8, y: 5.2, z: 8, repeat: 4, row: {count: 6, step: [2.67, 0, 0]}, profile: listPoints([0.9, 0], [0.8, 2], [0.4, 3], [0, 6]), sides: 4}],
  },
});

export const patuxai = createBuilding({
  palette: {wall: 0xd4c4a8, roof: 0xb0a088, arch: 'pointed'},
  volumes: {
    arch: [
      {size: 17, height: 12, facade: 'arcade', bays: 1, opening: [0.42, 0.82]},
      {size: 17.6, height: 3, facade: 'niches', parapet: 'battlements'},
    ],
    centralTower: [
      {on: 'arch', size: 7, height: 3.2, tiers: 2, shrink: 0.7, facade: 'belfry'},
      {height: 0.2, roof: {type: 'concave', height: 6}, finial: 'spike'},
    ],
    cornerTowers: [{on: 'arch', x: 6.4, z: 6.4, repeat: 'xz', size: 3.4, height: 3, facade: 'belfry', roof: {type: 'concave', height: 4}, finial: 'spike'}],
  },
});
