import {createBuilding} from '@veduta/painter/models/archetypes';

export const santaPrisca = createBuilding({
  isSacred: true,
  palette: {wall: 0xe0a890, trim: 0xecc0a8, roof: 0xe8c858, accent: 0x4878b8},
  volumes: {
    nave: [{size: [9, 22], height: 14, facade: 'oculi', parapet: 'urns'}],
    dome: [{on: 'nave', z: -5, size: 8, sides: 8, height: 3.6, facade: 'arches', roof: {type: 'dome', height: 4.6, pattern: 'checker'}, finial: 'lantern'}],
    front: [{against: 'nave', size: [7, 1.6], height: 17, parapet: 'statues'}],
    towers: [
      {x: 5.3, z: 10, repeat: 'x', size: 3.6, height: 17, facade: 'oculi', rows: 4, bays: 1},
      {size: 5, height: 6.4, tiers: 2, shrink: 0.88, facade: 'belfry', bays: 1, corners: 'statues', parapet: 'balustrade'},
      {size: 2.8, sides: 8, height: 1.6, corners: 'urns', roof: {type: 'bellDome', height: 2.6, color: 'wall'}, finial: 'cross'},
    ],
    hillsideHouses: [
      {x: 14, z: 0, repeat: 'x', size: [9, 16], height: 4, color: 'white', facade: 'shuttered', roof: {type: 'hip', height: 1.6, color: 0xc06040}},
      {z: -3, size: [7, 8], height: 3.6, color: 'white', facade: 'shuttered', roof: {type: 'hip', height: 1.8, color: 0xc06040}},
    ],
  },
  features: [
    {type: 'frontispiece', on: 'front', size: [6.6, 14.6]},
    {type: 'clock', on: 'front', size: 2.2, y: 15.8},
    {type: 'column', on: 'towers', size: [0.8, 5.6], x: [-1.9, 1.9], y: [17.2, 23.6], faces: 'all'},
  ],
});
