import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const mahanakhon = createBuilding({
  palette: {wall: 0xe0e4e8, glass: 0x7c9cb8, material: 'metal'},
  volumes: {
    tower: [
      {size: 10, height: 14, facade: 'curtainWall'},
      {size: 7.4, height: 40, facade: 'balconies'},
      {x: -1.4, size: 4.6, height: 5, facade: 'curtainWall'},
    ],
    lowerSkin: [
      {y: 14, outline: listPoints([-5, 0], [5, 0], [5, 17], [3, 17], [3, 13], [1, 13], [1, 10], [-1, 10], [-1, 6], [-3, 6], [-3, 3], [-5, 3]), depth: 10, facade: 'curtainWall'},
    ],
    upperSkin: [
      {
        y: 23,
        outline: listPoints([-5, 0], [-3, 0], [-3, 4], [-1, 4], [-1, 7], [1, 7], [1, 11], [3, 11], [3, 14], [5, 14], [5, 24], [2, 24], [2, 28], [-1, 28], [-1, 32], [-5, 32]),
        depth: 10,
        facade: 'curtainWall',
      },
    ],
    skyBoxes: [{x: -4, y: 19, z: 4.2, row: {count: 5, step: [2, 3.5, 0]}, size: 2, height: 1.6, facade: 'ribbons'}],
    terraces: [{x: 7, size: [9, 11], height: 2.6, tiers: 3, shrink: 0.75, facade: 'ribbons'}],
  },
});
