import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xd8b4a0, trim: 0xe8c8b4, roof: 0x5888c0, accent: 0xf0f0e8},
  volumes: {
    nave: [{size: [17, 25], height: 10, facade: 'oculi', pattern: 'ashlar', parapet: 'urns'}],
    dome: [{on: 'nave', z: -5, size: 9.6, sides: 8, height: 4.4, facade: 'arches', roof: {type: 'dome', height: 5.6, pattern: 'checker', stripeCount: 14}, finial: 'lantern'}],
    front: [{against: 'nave', size: [12, 2], height: 13, roof: {type: 'dutchGable', height: 3, ridge: 'z', color: 'wall'}}],
    towers: [
      {x: 9, z: 11.6, repeat: 'x', size: 6.4, height: 13, facade: 'slits', pattern: 'ashlar'},
      {size: 6.2, height: 3.6, facade: 'clocks'},
      {size: 6, height: 8, facade: 'belfry', bays: 2, corners: 'statues'},
      {size: 5.2, sides: 8, height: 6.6, facade: 'belfry', corners: 'statues'},
      {size: 3.8, height: 4.4, facade: 'oculi', corners: 'urns', roof: {type: 'bellDome', height: 3.4, color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'relief', on: 'front', size: [3.4, 3.6], y: 7.6},
    {type: 'portal', on: 'front', size: [2.6, 5.4], x: [-4, 0, 4]},
  ],
});
