import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const flatironBuilding = createBuilding({
  yaws: [0],
  palette: {wall: 0xe0d0b0, roof: 0xa8a49c},
  volumes: {
    prow: [
      {yaw: 28, plan: listPoints([-7, -11], [7, -11], [1, 12], [0, 12.8], [-1, 12]), height: 6, pattern: 'rusticated', facade: 'windows'},
      {height: 22, facade: 'windows'},
      {height: 4.5, facade: 'arches'},
      {height: 2.2, facade: 'windows'},
      {height: 1.2, taper: 1.07, color: 'trim', parapet: 'balustrade'},
    ],
  },
});
