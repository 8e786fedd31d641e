import {createBuilding, createStadium} from '@veduta/painter/models/archetypes';

export const blueTurfStadium = createStadium({
  field: 'gridiron',
  hasLightTowers: true,
  palette: {wall: 0xd0c4b0, accent: 0xe87030, roof: 0x3058b8},
  bowl: {size: [38, 30], height: 6, facade: 'loggia'},
  volumes: {
    blueTurf: [{size: [23, 14.6], chamfer: 1.6, height: 0.9, color: 0x2860d8, hasCornice: false}],
    yardLines: [{x: -8, y: 0.9, row: {count: 9, step: [2, 0, 0]}, size: [0.22, 12], height: 0.05, color: 'white', hasCornice: false}],
    pressBox: [{y: 6, z: -13.4, size: [24, 3], height: 5, facade: 'ribbons'}],
  },
});

export const depot = createBuilding({
  apron: 'garden',
  palette: {wall: 0xfaf4e4, roof: 0xc05c3c, material: 'plaster'},
  volumes: {
    hall: [{size: [20, 10], height: 8, facade: 'arches', bays: 5, roof: {type: 'gable', height: 3}}],
    wings: [{size: [38, 7], height: 4.4, facade: 'loggia', roof: {type: 'hip', height: 2}}],
    tower: [
      {x: -8, z: 5, size: 5.4, height: 15, facade: 'slits'},
      {height: 4, facade: 'clocks'},
      {height: 4.4, facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 3.6, sides: 8, height: 1.4, roof: {type: 'pyramid', height: 2.2}},
    ],
  },
});
