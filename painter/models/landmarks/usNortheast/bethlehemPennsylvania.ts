import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const steelStacks = createBuilding({
  floodlight: 0xd080ff,
  palette: {wall: 0xa86848, roof: 0x70605c, accent: 0x8c7c78, material: 'metal'},
  volumes: {
    castHouse: [{z: 6, size: [36, 6], height: 4, facade: 'loggia', roof: {type: 'gable', height: 2}}],
    furnaces: [
      {x: -12, row: {count: 3, step: [12, 0, 0]}, size: 6.4, plan: 'round', height: 14, taper: 0.7, pattern: 'bands'},
      {size: 5.4, sides: 4, height: 8, facade: 'lattice', color: 'roof'},
      {size: 6, height: 0.5},
    ],
    uptakes: [{x: -12, row: {count: 3, step: [12, 0, 0]}, path: listPoints([-1.6, 14, 0], [-1.6, 25, 0], [0, 27.6, 0], [1.6, 25, 0], [1.6, 14, 0]), thickness: 1}],
    downcomers: [{x: -12, row: {count: 3, step: [12, 0, 0]}, path: listPoints([0, 27, 0], [3.6, 22, 2], [5.6, 12, 3], [5.6, 4, 3]), isSmooth: true, thickness: 1.3}],
    stoves: [{x: -16, z: -6, row: {count: 7, step: [5.2, 0, 0]}, size: 4.2, plan: 'round', height: 17, color: 'accent', roof: {type: 'dome', height: 2, color: 'wall'}}],
    chimneys: [{x: -6, z: -9.4, row: {count: 3, step: [11, 0, 0]}, size: 1.6, plan: 'round', height: 30, taper: 0.8}],
  },
});
