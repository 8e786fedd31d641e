import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const olmecHead = createBuilding({
  apron: 'garden',
  palette: {wall: 0xa09c8c, accent: 0x848070, material: 'concrete'},
  volumes: {
    head: [
      {size: [12, 10], plan: 'rounded', height: 11, bulge: 0.1, hasCornice: false},
      {size: [13.2, 11.2], height: 2.4, color: 'accent', roof: {type: 'dome', height: 4.4, color: 'wall'}},
    ],
    earFlaps: [{x: 6.6, y: 4, repeat: 'x', size: [1.4, 3], height: 7.4, color: 'accent'}],
    nose: [{y: 5.6, z: 5.6, size: [4.6, 2.4], plan: 'round', height: 4.4, taper: 0.34, shift: [0, -0.5]}],
    lips: [{y: 2.6, z: 5.4, row: {count: 2, step: [0, 1.4, 0]}, path: listPoints([-2.8, -0.3, 0], [0, 0.3, 0.6], [2.8, -0.3, 0]), isSmooth: true, thickness: [0.7, 1.6, 0.7]}],
    eyes: [{x: 3, y: 9, z: 4.8, pitch: 90, repeat: 'x', size: [3, 1.3], plan: 'lens', height: 0.7, color: 0x605c54}],
    palms: [{x: 11, z: -3, repeat: 'x', part: 'palm', height: 16, size: 9}],
  },
});

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4d8c0, roof: 0xc8bca4},
  volumes: {
    nave: [{size: [13, 16], height: 10, facade: 'arches'}],
    front: [{against: 'nave', size: [8, 2], height: 14, parapet: 'statues'}],
    towers: [
      {x: 6.6, z: 8, repeat: 'x', size: 5.6, height: 13, facade: 'pairedColumns', rows: 2, bays: 1},
      {size: 5.2, height: 5.6, tiers: 4, shrink: 0.8, facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 2, sides: 8, height: 1, roof: {type: 'spire', height: 4.4}, finial: 'cross'},
    ],
  },
  features: [{type: 'frontispiece', on: 'front', size: [7, 13]}],
});
