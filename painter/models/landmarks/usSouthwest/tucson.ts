import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const sanXavierDelBac = createBuilding({
  isSacred: true,
  palette: {wall: 0xfcf8f0, roof: 0xf8f4ec, accent: 0xc08c60, material: 'plaster'},
  volumes: {
    nave: [{size: [11, 22], height: 10}],
    transept: [
      {z: -5, size: [22, 8], height: 10},
      {size: 8, sides: 8, height: 3, facade: 'oculi', roof: {type: 'dome', height: 4.4, sides: 16}, finial: 'cross'},
    ],
    front: [{against: 'nave', size: [7.6, 2], height: 12, color: 'accent'}],
    gable: [{y: 12, z: 12, outline: listPoints([3.8, 0], [3.4, 1.4], [2, 1.8], [1.4, 3.2], [0, 3.8]), depth: 1.6, color: 'accent'}],
    towers: [
      {x: 6.8, z: 10, repeat: 'x', size: 6, height: 11.6, facade: 'slits', parapet: 'balustrade'},
      {size: 4.4, sides: 8, height: 5, facade: 'belfry'},
    ],
    westCupola: [{x: -6.8, y: 16.6, z: 10, size: 3, sides: 8, height: 2.4, facade: 'belfry', roof: {type: 'dome', height: 2}, finial: 'cross'}],
  },
  features: [
    {type: 'frontispiece', on: 'front', size: [6.8, 11], color: 'accent'},
    {type: 'balcony', on: 'towers', size: [3, 1], y: 6, color: 'wood'},
  ],
});

export const pimaCountyCourthouse = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8ac98, trim: 0xf4dcc4, roof: 0xc06844, accent: 0xe8cc58, material: 'plaster'},
  volumes: {
    wings: [{size: [34, 20], plan: 'court', height: 7.4, facade: 'arches', rows: 2, roof: {type: 'hip', height: 2}}],
    arcade: [{z: 8.6, size: [22, 2.8], height: 4.6, facade: 'arcade', bays: 7}],
    dome: [
      {z: 6, size: 10, height: 11},
      {size: 9, sides: 8, height: 3.4, facade: 'arches', roof: {type: 'dome', height: 5.6, color: 0x38a8b0, sides: 16, pattern: 'checker'}, finial: 'lantern'},
    ],
  },
  features: [{type: 'frontispiece', on: 'dome', size: [6.6, 9.6]}],
});
