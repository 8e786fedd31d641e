import {createBuilding} from '@veduta/painter/models/archetypes';

export const stateCapitol = createBuilding({
  apron: 'garden',
  palette: {wall: 0xdcd4c0, roof: 0xb4bcc4},
  volumes: {
    hall: [
      {size: [36, 11], height: 3, pattern: 'rusticated', facade: 'windows'},
      {height: 7, facade: 'pedimented'},
    ],
    endPavilions: [{x: 15, repeat: 'x', size: [7.4, 13], height: 11, facade: 'pilasters', roof: {type: 'mansard', height: 4.4}}],
    center: [
      {size: [11, 19], height: 10.6, facade: 'pilasters'},
      {size: 10.6, height: 5},
      {size: 9.6, sides: 16, height: 6.4, facade: 'colonnade', parapet: 'balustrade'},
      {size: 8, height: 4, facade: 'arches', roof: {type: 'pointedDome', height: 7.4, ribs: 'trim'}},
      {size: 2.2, sides: 8, height: 3.6, facade: 'belfry', roof: {type: 'dome', height: 1.4}, flag: 'US'},
    ],
  },
  features: [{type: 'portico', on: 'center', size: [10, 6], y: 4}],
});

export const lincolnTomb = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xdcd8d0},
  volumes: {
    terrace: [{size: [22, 18], plan: 'rounded', height: 4.6, pattern: 'ashlar', parapet: 'balustrade'}],
    shaft: [
      {y: 4.6, size: 6.4, height: 5.4},
      {part: 'obelisk', size: 4, height: 26},
    ],
    pedestals: [
      {x: 4.6, y: 4.6, z: 4.6, repeat: 'xz', size: 3.2, plan: 'round', height: 3},
      {statue: 'figure', height: 3.6, rightArm: 'raised', rightHand: 'sword'},
    ],
    lincoln: [
      {y: 4.6, z: 4, size: 2.2, height: 5.6},
      {statue: 'figure', height: 4, isRobed: false},
    ],
    bust: [
      {z: 14, size: 2.2, height: 2.6},
      {statue: 'portrait', beardStyle: 'chin', height: 3},
    ],
  },
  features: [{type: 'portal', on: 'terrace', size: [3, 3.8]}],
});
