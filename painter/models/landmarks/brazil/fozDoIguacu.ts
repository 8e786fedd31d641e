import {createBuilding} from '@veduta/painter/models/archetypes';

export const iguazuFalls = createBuilding({
  site: 'offshore',
  yaws: [0],
  palette: {wall: 0x98745c, material: 'concrete'},
  volumes: {
    upperCliff: [
      {z: -9, size: [42, 10], chamfer: 2, height: 16, facade: 'cliff'},
      {height: 1.4, taper: 0.86, facade: 'woods'},
    ],
    lowerCliff: [
      {z: -1, size: [40, 8], chamfer: 2, height: 7, facade: 'cliff'},
      {height: 1, taper: 0.92, facade: 'woods'},
    ],
    upperFalls: [{x: -13, y: 7.6, z: -4.6, row: {count: 3, step: [13, 0, 0]}, size: [8, 3.4], height: 9, facade: 'waterfall'}],
    lowerFalls: [{x: -9.4, z: 1, row: {count: 2, step: [18, 0, 0]}, size: [12.6, 7], height: 8.2, facade: 'waterfall'}],
    forest: [{x: -16, y: 17, z: -10, row: {count: 6, step: [6.4, 0, 0]}, part: 'tree', height: 6.6}],
    palms: [{x: -19, y: 7.6, z: 0.6, row: {count: 3, step: [18.6, 0, 0]}, part: 'palm', height: 7}],
    walkway: [
      {x: 8, z: 11, size: [24, 1.6], height: 1.6, facade: 'stilts', color: 'granite'},
      {height: 0.3, color: 'wood', parapet: 'balustrade'},
    ],
  },
});
