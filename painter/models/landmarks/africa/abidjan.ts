import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const stPaulsCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf4f0e6, accent: 0xe8a848, material: 'concrete'},
  volumes: {
    nave: [{x: 7, outline: listPoints([-9, 0], [16, 0], [16, 4], [6, 6], [-2, 10], [-9, 17]), depth: 16}],
    stainedGlass: [{x: 6, size: [15, 16.4], height: 5, facade: 'fins', color: 'accent'}],
    crossTower: [
      {
        x: -12,
        y: -0.4,
        roll: 5,
        outline: listPoints([-6, 0], [-3, 0], [0, 12], [3, 0], [6, 0], [2.4, 14], [2.4, 21], [10, 26], [2, 25.4], [0, 36], [-2, 25.4], [-10, 26], [-2.4, 21], [-2.4, 14]),
        depth: 3,
      },
    ],
    stays: [
      {
        repeat: 'z',
        path: [
          [-2, 17, 7],
          [-14, 26, 0],
          [5, 10, 5],
          [-14, 24, 0],
          [13, 6, 3],
        ],
        thickness: 0.25,
      },
    ],
  },
});
