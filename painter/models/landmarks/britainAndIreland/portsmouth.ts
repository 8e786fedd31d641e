import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

/** The height, half width and forward reach of each rib of the sail. */
const SAIL_RIBS = listPoints([20, 3.4, 6], [23.5, 4.4, 8], [27, 5, 9.2], [30.5, 5.2, 9.6], [34, 5, 9.2], [37.5, 4.4, 8.2]);

export const spinnakerTower = createBuilding({
  site: 'waterfront',
  floodlight: 0xa8c8ff,
  palette: {wall: 0xf6f6f2, material: 'concrete'},
  volumes: {
    base: [{size: [15, 11], plan: 'rounded', height: 2.4, facade: 'ribbons'}],
    legs: [{repeat: 'x', path: listPoints([4.6, 0, -2], [0.7, 32, -1], [0.4, 50, -1]), thickness: [2.4, 2, 1.4]}],
    spire: [{y: 49, z: -1, size: 1.6, sides: 8, height: 19, taper: 0.15, finial: 'beacon'}],
    bows: [{repeat: 'x', path: listPoints([-3, 0, -3], [0.4, 13, 1.4], [4.4, 23.5, 5.6], [5, 34, 6.4], [2.8, 45, 3.6], [0, 55, -1]), thickness: 1.1, isSmooth: true}],
    ...Object.fromEntries(
      SAIL_RIBS.map(([y, halfWidth, reach], index) => [
        `rib${index}`,
        [{y, path: listPoints([-halfWidth, 0, reach * 0.7], [0, 0, reach], [halfWidth, 0, reach * 0.7]), thickness: 0.6, isSmooth: true}],
      ]),
    ),
    decks: [{y: 40, z: 2.6, size: [7.6, 8.6], plan: 'rounded', height: 6.4, taper: 0.7, shift: [0, -1], facade: 'ribbons', rows: 3}],
  },
});

export const hmsVictory = createBuilding({
  site: 'waterfront',
  palette: {wall: 0x383840, accent: 0xe8b860, trim: 0xe8b860, material: 'wood'},
  volumes: {
    hull: [
      {plan: listPoints([-14, -2.6], [-14, 2.6], [-4, 3.6], [9, 3.4], [13, 1.8], [14.6, 0], [13, -1.8], [9, -3.4], [-4, -3.6]), height: 2, taper: 1.1, color: 0xa86c48},
      {height: 5.6, pattern: 'bands', stripeCount: 7, roof: {type: 'slab', height: 0.2, color: 0xd0b088}},
    ],
    gunPorts: [
      {x: -9, y: 2.9, z: 3.7, repeat: 'z', row: {count: 10, step: [2, 0, 0]}, size: 0.7, height: 0.6},
      {y: 1, height: 0.6},
      {y: 1, height: 0.6},
    ],
    sternCastle: [{x: -12.6, y: 4, size: [6.4, 6.4], height: 5.4, color: 'accent', facade: 'windows'}],
    masts: [
      {x: -8, y: 7, row: {count: 3, step: [8.6, 0, 0]}, size: 0.8, sides: 8, height: 10, color: 'accent'},
      {size: 2.4, height: 0.3},
      {size: 0.55, height: 12, taper: 0.5, color: 'accent'},
    ],
    yards: [
      {x: -8, y: 15, row: {count: 3, step: [8.6, 0, 0]}, size: [0.4, 13], height: 0.4},
      {y: 5.4, size: [0.4, 10], height: 0.4},
      {y: 4.4, size: [0.3, 6.6], height: 0.3},
    ],
    shrouds: [
      {x: -8, repeat: 'z', row: {count: 3, step: [8.6, 0, 0]}, path: listPoints([-1.6, 7.6, 3.4], [0, 17, 0.6], [0, 7.6, 3.5], [0, 17, 0.8], [1.4, 7.6, 3.4]), thickness: 0.16},
    ],
    bowsprit: [{path: listPoints([14, 7, 0], [24, 12, 0]), thickness: [0.8, 0.3], color: 'accent'}],
    stays: [{path: listPoints([24, 12, 0], [9.2, 28, 0], [0.6, 22, 0], [-8, 28, 0], [-15.6, 9.4, 0]), thickness: 0.16}],
  },
});
