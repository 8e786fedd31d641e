import {createBuilding} from '@veduta/painter/models/archetypes';

export const desertDome = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd8b890, glass: 0x80b0c8, trim: 0xf0f0ec, material: 'concrete'},
  volumes: {
    base: [
      {size: 31, plan: 'round', height: 2.4, facade: 'rampart'},
      {part: 'geodesicDome', size: 30, height: 14, color: 'glass'},
    ],
    entrance: [{z: 15, size: [9, 4], height: 4.4, facade: 'loggia', bays: 3}],
    rocks: [{x: 11, z: 13, repeat: 'x', size: [6, 4], sides: 5, height: 4.4, taper: 0.5, facade: 'rampart', color: 0xc88458}],
  },
});

export const saintCeciliaCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4dcc8, roof: 0xc06848},
  volumes: {
    nave: [{size: [12, 26], height: 14, facade: 'arches', roof: {type: 'gable', height: 3.4}}],
    front: [{against: 'nave', size: [8, 2], height: 16, roof: {type: 'dutchGable', height: 4, ridge: 'z'}}],
    towers: [
      {x: 6.6, z: 12.6, repeat: 'x', size: 5.4, height: 21, facade: 'slits', corners: 'urns'},
      {size: 4.4, height: 5, facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 3.2, sides: 8, height: 2.6, facade: 'oculi', roof: {type: 'bellDome', height: 3, color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'frontispiece', on: 'front', size: [6.6, 9]},
    {type: 'rose', on: 'front', size: 3.6, y: 12.4},
  ],
});
