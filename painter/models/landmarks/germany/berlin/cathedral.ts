import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xbcb09c, roof: 0x6cb8a4},
  volumes: {
    church: [{size: [29, 19], height: 12, facade: 'pairedColumns', bays: 7, parapet: 'balustrade'}],
    porch: [{against: 'church', size: [10, 2], height: 14, corners: 'statues', roof: {type: 'pediment', height: 2.6, ridge: 'z'}}],
    dome: [
      {on: 'church', size: 16, sides: 8, height: 3},
      {size: 15, height: 7, facade: 'pairedColumns', corners: 'statues', roof: {type: 'dome', height: 9.6, size: 14, sides: 16, ribs: 'roof', dormers: 1}},
      {size: 2.8, height: 3.6, color: 'gold', facade: 'belfry', roof: {type: 'concave', height: 3}, finial: 'cross'},
    ],
    towers: [
      {x: 12, z: 7, repeat: 'x', size: 6.4, height: 13, facade: 'pairedColumns', bays: 1},
      {size: 5.6, height: 6, facade: 'belfry', bays: 1, corners: 'urns', roof: {type: 'dome', height: 4.6, sides: 8, ribs: 'roof'}, finial: 'lantern'},
    ],
    rearTowers: [{on: 'church', x: 12, z: -7, repeat: 'x', size: 4.4, height: 4.6, facade: 'belfry', bays: 1, roof: {type: 'dome', height: 3.6, sides: 8}, finial: 'lantern'}],
  },
  features: [
    {type: 'portal', on: 'porch', size: [5.6, 11]},
    {type: 'column', on: 'porch', size: [0.9, 11], x: [-4, 4]},
  ],
});
