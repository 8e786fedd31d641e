import {createBuilding} from '@veduta/painter/models/archetypes';
import {createArc, liftOutline} from '@veduta/painter/models/kit';

const FILIGREE_RING = liftOutline(createArc({radius: 2.4, startAngle: 0, endAngle: 360}), 0);

export const library = createBuilding({
  palette: {wall: 0xb8d0e0, accent: 0xe8bc40, material: 'metal'},
  volumes: {
    stack: [
      {size: 21, height: 3.6, facade: 'curtainWall'},
      {size: 26, height: 5.6, roof: {type: 'slab', height: 0.2, size: 24, color: 'lawn'}},
      {size: 20, height: 9, color: 'accent', roof: {type: 'slab', height: 0.2, size: 18, color: 'lawn'}},
      {size: 14, height: 5.6},
      {size: 7, plan: 'round', height: 4.4, color: 'gold'},
    ],
    lowerRings: [{x: -10.5, y: 6.4, z: 13.1, repeat: 4, row: {count: 7, step: [3.5, 0, 0]}, path: FILIGREE_RING, thickness: 0.28, color: 'dark'}],
    middleRings: [
      {x: -7.4, y: 12, z: 10.1, repeat: 4, row: {count: 5, step: [3.7, 0, 0]}, path: FILIGREE_RING, thickness: 0.28, color: 'dark'},
      {y: 1.4, path: FILIGREE_RING, thickness: 0.28, color: 'dark'},
    ],
    upperRings: [{x: -4.5, y: 21.4, z: 7.1, repeat: 4, row: {count: 4, step: [3, 0, 0]}, path: FILIGREE_RING, thickness: 0.28, color: 'dark'}],
  },
});

export const oldJoe = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb85440, trim: 0xe0c8a4, roof: 0x8c98a0, material: 'brick'},
  volumes: {
    tower: [
      {z: 5, size: 6.4, height: 5, color: 'trim', facade: 'arcade', bays: 1},
      {size: 5.4, height: 26, facade: 'blindArches', bays: 3},
      {height: 5.4, facade: 'clocks'},
      {height: 1.4, taper: 1.2},
      {height: 3.6, facade: 'belfry', bays: 5, roof: {type: 'pyramid', height: 2.6}},
      {size: 2.6, height: 3, facade: 'belfry', bays: 2, roof: {type: 'pyramid', height: 3.4}, finial: 'spike'},
    ],
    range: [{z: -3, size: [32, 14], plan: 'crescent', thickness: 3.4, height: 5, facade: 'arches'}],
    greatHall: [{z: -9, size: 8, height: 9, facade: 'arches', pattern: 'stripes', roof: {type: 'dome', height: 4, sides: 16}, finial: 'lantern'}],
    pavilions: [{x: 12.4, z: -2, yaw: -50, repeat: 'x', size: 7, height: 8, facade: 'arches', rows: 2, roof: {type: 'dome', height: 3.4, sides: 16}}],
  },
});

export const rotunda = createBuilding({
  isSacred: true,
  palette: {wall: 0xb89880, roof: 0x788490, glass: 0x5c98b4, trim: 0xf0ece4, accent: 0x4868c0, arch: 'pointed'},
  volumes: {
    rotunda: [
      {x: -2, z: -9, size: 11, plan: 'round', height: 33, facade: 'ribbons', color: 'white', hasCornice: false},
      {height: 2.4, color: 'steel', hasCornice: false},
    ],
    departmentStore: [{x: 10, z: 4, size: [18, 15], plan: 'rounded', height: 11, bulge: 0.16, taper: 0.84, color: 0x5878c0, hasCornice: false}],
    frontDiscs: [
      {x: 4.4, y: 1.6, z: 11.8, row: {count: 7, step: [1.9, 0, 0]}, part: 'sphere', height: 1.6, color: 'white'},
      {y: 0.3, z: 0.2, part: 'sphere', height: 1.6, color: 'white'},
      {y: 0.3, z: -0.1, part: 'sphere', height: 1.6, color: 'white'},
      {y: 0.3, z: -0.3, part: 'sphere', height: 1.6, color: 'white'},
    ],
    sideDiscs: [
      {x: 19.4, y: 1.6, z: 0.2, row: {count: 5, step: [0, 0, 1.9]}, part: 'sphere', height: 1.6, color: 'white'},
      {y: 0.3, x: 0.2, part: 'sphere', height: 1.6, color: 'white'},
      {y: 0.3, x: -0.1, part: 'sphere', height: 1.6, color: 'white'},
      {y: 0.3, x: -0.4, part: 'sphere', height: 1.6, color: 'white'},
    ],
    nave: [{x: -12, z: 2, size: [7, 13], height: 6.4, facade: 'lancets', roof: {type: 'gable', height: 4}}],
    steeple: [
      {
        against: 'nave',
        size: 4.4,
        height: 12,
        facade: 'belfry',
        rows: 2,
        bays: 1,
        corners: 'pinnacles',
        roof: {type: 'spire', height: 13, sides: 8, color: 'wall'},
        finial: 'spike',
      },
    ],
  },
});
