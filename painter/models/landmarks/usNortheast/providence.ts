import {createBuilding} from '@veduta/painter/models/archetypes';

export const stateHouse = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf4f2ea, roof: 0xe8e8e2},
  volumes: {
    hall: [
      {size: [38, 12], height: 3, pattern: 'rusticated', facade: 'windows'},
      {height: 6.4, facade: 'pilasters', parapet: 'balustrade'},
    ],
    center: [
      {size: [14, 16], height: 3, facade: 'loggia'},
      {height: 8, facade: 'colonnade'},
      {size: 13, height: 2.4},
      {size: 9.6, sides: 16, height: 5.6, facade: 'colonnade'},
      {size: 8.6, height: 1.2, roof: {type: 'dome', height: 5.4, ribs: 'trim'}},
      {size: 2, sides: 8, height: 2.8, facade: 'belfry', roof: {type: 'dome', height: 1}},
      {statue: 'figure', height: 3, color: 'gold', rightArm: 'staff', rightHand: 'spear'},
    ],
    tourelles: [{x: 5.8, y: 13.4, z: 5.8, repeat: 'xz', size: 3, sides: 8, height: 3.4, facade: 'columns', roof: {type: 'dome', height: 1.8}}],
    saucerDomes: [{on: 'hall', x: 13, repeat: 'x', size: 7, plan: 'round', height: 0.8, roof: {type: 'dome', height: 1.8}}],
  },
});

export const supermanBuilding = createBuilding({
  palette: {wall: 0xdcd4c0, roof: 0x6cb098},
  volumes: {
    base: [{size: [22, 14], height: 5, facade: 'arches'}],
    wings: [
      {x: 7.4, y: 5, repeat: 'x', size: [6, 13], height: 19, facade: 'piers'},
      {size: [5, 9], height: 7, facade: 'piers'},
    ],
    tower: [
      {y: 5, size: [9.6, 10], height: 33, facade: 'piers'},
      {size: 7.4, chamfer: 1, height: 5, facade: 'piers'},
      {size: 5, height: 2.4},
      {size: 3.2, sides: 8, height: 5, facade: 'belfry', color: 'roof', roof: {type: 'dome', height: 1.4}, finial: 'beacon'},
    ],
  },
});
