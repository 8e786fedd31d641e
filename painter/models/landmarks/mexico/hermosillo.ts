import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xfcf8ec, roof: 0xe8c868, arch: 'pointed'},
  volumes: {
    nave: [
      {size: [16, 22], height: 10, facade: 'arches', parapet: 'balustrade'},
      {z: -4, size: 8.6, sides: 8, height: 4.4, facade: 'arches', roof: {type: 'pointedDome', height: 6, ribs: 'white'}, finial: 'lantern'},
    ],
    front: [{against: 'nave', size: [10, 2], height: 13, facade: 'pairedColumns', rows: 2, parapet: 'urns'}],
    towers: [
      {x: 7.4, z: 10.4, repeat: 'x', size: 5, height: 11, facade: 'arches', rows: 2, bays: 1},
      {size: 4.6, height: 4.4, tiers: 3, shrink: 0.8, facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 2.4, sides: 8, height: 0.6, roof: {type: 'pointedDome', height: 2.4, color: 'wall'}, finial: 'cross'},
    ],
    palms: [{x: 13, z: 14, repeat: 'x', part: 'palm', height: 14, size: 6}],
  },
  features: [{type: 'portal', on: 'front', size: [3.4, 6], z: 0.4}],
});
