import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcac98, trim: 0xe8c4b0, roof: 0x5888c0, accent: 0xf0f0e8},
  volumes: {
    nave: [{size: [16, 25], height: 11, facade: 'oculi', parapet: 'urns'}],
    dome: [{on: 'nave', z: -5, size: 8.6, sides: 8, height: 3.6, facade: 'arches', roof: {type: 'dome', height: 5, pattern: 'checker'}, finial: 'lantern'}],
    front: [{against: 'nave', size: [11, 2], height: 14, roof: {type: 'dutchGable', height: 2.6, ridge: 'z', color: 'wall'}}],
    towers: [
      {x: 8.4, z: 11.6, repeat: 'x', size: 6, height: 15, facade: 'slits'},
      {size: 5.6, height: 6.4, facade: 'belfry', bays: 2, corners: 'urns'},
      {size: 4.8, sides: 8, height: 5.4, facade: 'belfry', corners: 'urns'},
      {size: 3.4, height: 3.4, facade: 'oculi', roof: {type: 'bellDome', height: 3, color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'frontispiece', on: 'front', size: [6.4, 13]},
    {type: 'clock', on: 'towers', size: 2.8, y: 12.6},
    {type: 'portal', on: 'front', size: [1.8, 4], x: [-4.3, 4.3]},
  ],
});
