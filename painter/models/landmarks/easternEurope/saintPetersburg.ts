import {createBuilding} from '@veduta/painter/models/archetypes';

export const saviorOnBlood = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xb86848, trim: 0xf0e0c4, accent: 0xf4f0dc, roof: 0x48a098, material: 'brick'},
  volumes: {
    church: [{size: 15, height: 13, facade: 'arches', rows: 2, pattern: 'panels', parapet: 'gables', roof: {type: 'hip', height: 2}}],
    tent: [
      {y: 13, size: 5.6, sides: 8, height: 6, facade: 'arches'},
      {height: 9, taper: 0.35, pattern: 'mosaic'},
      {plan: 'round', height: 1.6, roof: {type: 'onionDome', size: 3.2, height: 4.4, color: 0x3888c8, pattern: 'spiral'}, finial: 'cross'},
    ],
    enamelDomes: [
      {
        x: 5,
        y: 13,
        z: 5,
        repeat: 'xz',
        size: 3.2,
        plan: 'round',
        height: 5,
        facade: 'arches',
        roof: {type: 'onionDome', size: 4.4, height: 6, pattern: 'checker'},
        finial: 'cross',
      },
    ],
    bellTower: [
      {x: -11.5, size: 8, height: 13, facade: 'arches', rows: 2},
      {size: 6, height: 5, facade: 'belfry', parapet: 'gables'},
      {size: 4.4, plan: 'round', height: 2, roof: {type: 'onionDome', size: 5.6, height: 6, color: 'gold'}, finial: 'cross'},
    ],
    apse: [{x: 9, size: 7, sides: 8, height: 8, facade: 'arches', roof: {type: 'bellDome', height: 4, color: 'gold'}, finial: 'cross'}],
  },
});

export const winterPalace = createBuilding({
  palette: {wall: 0x68b8a0, trim: 0xfcf8ec, roof: 0x90a098, material: 'plaster'},
  volumes: {
    palace: [
      {size: [40, 11], height: 4, facade: 'windows'},
      {height: 7, facade: 'pedimented', rows: 2, parapet: 'statues', roof: {type: 'hip', height: 1.6}},
    ],
    centerBay: [
      {z: 5.6, size: [11, 3], height: 4, facade: 'loggia', bays: 3},
      {height: 7.4, facade: 'pairedColumns', bays: 3, roof: {type: 'pediment', height: 2.2, ridge: 'z'}},
    ],
    alexanderColumn: [
      {z: 18, size: 3, height: 3, color: 'granite'},
      {part: 'column', size: 1.7, height: 14, color: 0xb87868},
      {statue: 'figure', height: 4, hasWings: true, leftArm: 'staff', leftHand: 'cross'},
    ],
  },
});

export const stIsaacsCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xc8c4bc, trim: 0xb88878, roof: 0x788880},
  volumes: {
    church: [{size: [22, 18], height: 13, facade: 'pilasters', bays: 5}],
    dome: [
      {on: 'church', size: 12, sides: 16, height: 2},
      {height: 6.5, facade: 'colonnade'},
      {size: 10, height: 2.4, roof: {type: 'pointedDome', height: 6.6, color: 'gold'}},
      {size: 2, height: 2.6, facade: 'belfry', color: 'gold', roof: {type: 'dome', height: 1.2, color: 'gold'}, finial: 'cross'},
    ],
    belfries: [{on: 'church', x: 8.6, z: 6.8, repeat: 'xz', size: 3.4, height: 4, facade: 'belfry', bays: 1, roof: {type: 'dome', sides: 12, height: 2.2, color: 'gold'}}],
  },
  features: [{type: 'portico', on: 'church', size: [14, 9], columns: 8, faces: 'all'}],
});
