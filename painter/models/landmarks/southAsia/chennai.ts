import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const centralStation = createBuilding({
  palette: {wall: 0xbc4838, trim: 0xfaf4e8, roof: 0xa84434, material: 'brick'},
  volumes: {
    wings: [{size: [38, 9], height: 8, facade: 'loggia', rows: 2, roof: {type: 'hip', height: 2}}],
    endTowers: [{x: 17, z: 3, repeat: 'x', size: 5, height: 11.6, facade: 'pairedArches', pattern: 'quoins', roof: {type: 'pyramid', height: 3.4}, finial: 'spike'}],
    clockTower: [
      {z: 3.4, size: 6, height: 17, facade: 'pairedArches', pattern: 'quoins'},
      {height: 4.6, facade: 'clocks', corners: 'pinnacles', roof: {type: 'pavilion', height: 4.6}, flag: 'IN'},
    ],
  },
});

export const kapaleeshwararTemple = createBuilding({
  isSacred: true,
  palette: {wall: 0x88bcd4, trim: 0xf0d080, accent: 0xe07878, roof: 0x68b088, arch: 'flat'},
  volumes: {
    gopuram: [
      {size: [16, 10], height: 6, facade: 'gate', opening: [0.25, 0.9], color: 0xd8c8a8},
      {size: [15, 9], height: 3, tiers: 6, shrink: 0.89, facade: 'sculpted'},
      {height: 0.6, roof: {type: 'barrel', height: 3, color: 'accent'}},
    ],
    finials: [{x: -3, y: 27.4, row: {count: 5, step: [1.5, 0, 0]}, profile: listPoints([0.3, 0], [0.5, 0.6], [0, 2]), color: 'gold'}],
    enclosure: [{x: 13, repeat: 'x', size: [10, 2], height: 4, color: 'white', pattern: 'flutes'}],
    tank: [{z: 13, size: [24, 12], height: 0.8, facade: 'basin', color: 0xd8c8a8}],
    tankPavilion: [{y: 0.6, z: 13, size: 3, height: 2.4, facade: 'columns', roof: {type: 'stepped', height: 2.6, color: 'accent'}}],
  },
});
