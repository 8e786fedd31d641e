import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const iguazuFalls = createBuilding({
  site: 'waterfront',
  palette: {wall: 0x98745c, accent: 0xc0e4e4, material: 'concrete'},
  volumes: {
    river: [{size: [42, 28], plan: 'rounded', height: 0.4, color: 'water'}],
    upperCliff: [
      {z: -8, size: [40, 11], height: 14, facade: 'rampart'},
      {height: 0.4, color: 'lawn'},
    ],
    lowerCliff: [
      {size: [38, 7], height: 6.6, facade: 'rampart'},
      {height: 0.4, color: 'lawn'},
    ],
    upperFalls: [
      {x: -15, y: 7, z: -7.4, row: {count: 4, step: [10, 0, 0]}, size: [7, 11.6], chamfer: 0.8, height: 7.6, pattern: 'flutes', stripeCount: 30, color: 'white'},
      {height: 0.2, color: 'water'},
    ],
    lowerFalls: [
      {x: -12.6, z: 1, row: {count: 3, step: [12.6, 0, 0]}, size: [10, 7.4], chamfer: 0.8, height: 7.2, pattern: 'flutes', stripeCount: 30, color: 'white'},
      {height: 0.2, color: 'water'},
    ],
    spray: [{path: listPoints([-18, 0.6, 5], [-9, 0.6, 5.6], [0, 0.6, 5], [9, 0.6, 5.6], [18, 0.6, 5]), isSmooth: true, thickness: [1.6, 3.4, 2.4, 3.6, 1.6], color: 'white'}],
    forest: [{x: -10, y: 14.4, z: -7, row: {count: 3, step: [10, 0, 0]}, part: 'tree', height: 7, size: 6}],
    walkway: [
      {x: 8, z: 10, size: [24, 1.6], height: 1.6, facade: 'stilts', color: 'granite'},
      {height: 0.3, color: 'wood'},
    ],
  },
});
