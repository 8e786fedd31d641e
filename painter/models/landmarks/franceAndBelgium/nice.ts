import {createBuilding} from '@veduta/painter/models/archetypes';

export const negresco = createBuilding({
  yaws: [0],
  palette: {wall: 0xfaf4e8, roof: 0xe89888, material: 'plaster'},
  volumes: {
    hotel: [
      {size: [28, 15], height: 3.6, facade: 'arches'},
      {height: 9, facade: 'pedimented', rows: 3, roof: {type: 'mansard', height: 3, color: 0x8890a0}},
    ],
    rotunda: [
      {x: 12, z: 5.6, size: 9, sides: 12, height: 3.8, facade: 'loggia'},
      {height: 10, facade: 'pilasters', rows: 3},
      {height: 2, facade: 'oculi', roof: {type: 'dome', height: 6.6, ribs: 'copper'}},
      {size: 2, sides: 8, height: 1, color: 'copper', roof: {type: 'bellDome', height: 1.6, color: 'copper'}, flag: 'FR'},
    ],
    palms: [{x: -12, z: 12, row: {count: 3, step: [7, 0, 0]}, part: 'palm', height: 9}],
  },
});

export const russianCathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xd89070, trim: 0xf6eee0, roof: 0x48a090, accent: 0x68b8c8},
  volumes: {
    church: [
      {size: 14, height: 12, facade: 'arches', bays: 3, rows: 2, pattern: 'quoins', parapet: 'gables', roof: {type: 'pyramid', height: 4}},
      {size: 5, sides: 12, height: 5.6, facade: 'arches', roof: {type: 'onionDome', height: 8, size: 6, pattern: 'checker'}, finial: 'cross'},
    ],
    domes: [{x: 5, y: 12, z: 5, repeat: 'xz', size: 3, sides: 8, height: 4.6, facade: 'belfry', roof: {type: 'onionDome', height: 5, size: 3.6}, finial: 'cross'}],
    porches: [
      {x: 7, z: 8, repeat: 'x', size: 5, height: 5, color: 'trim', facade: 'arcade', bays: 1, roof: {type: 'spire', height: 7, sides: 8, color: 0xb0c0c0}, finial: 'spike'},
    ],
    belfry: [{z: 8, size: 4.4, height: 12, color: 'trim', facade: 'belfry', rows: 2, bays: 1, roof: {type: 'onionDome', height: 4, sides: 12, size: 2.8, color: 'gold'}}],
  },
});
