import {createBuilding} from '@veduta/painter/models/archetypes';

export const alhambra = createBuilding({
  hill: {height: 8, cover: 'forest', summitRadius: 19},
  palette: {wall: 0xd89c70, roof: 0xa87858, accent: 0xdcc094},
  volumes: {
    walls: [{size: [34, 15], height: 4.6, pattern: 'ashlar', parapet: 'battlements'}],
    comaresTower: [
      {x: -5, z: 8, size: 7.4, height: 9, pattern: 'ashlar'},
      {height: 5.4, facade: 'belfry', rows: 2, bays: 5, parapet: 'battlements'},
    ],
    nasridPalace: [{x: -11, y: 4.6, z: 5, size: [9, 5], height: 3.4, color: 0xf0e0c8, facade: 'loggia', roof: {type: 'hip', height: 1.8}}],
    charlesPalace: [
      {x: 2, y: 4.6, z: -2, size: 13, height: 6.6, color: 'accent', facade: 'pedimented', pattern: 'rusticated'},
      {size: 11, plan: 'round', thickness: 1.8, height: 0.6, roof: {type: 'gable', height: 0.8}},
    ],
    church: [{x: -10, y: 4.6, z: -4, size: 2.8, height: 12, color: 'accent', facade: 'belfry', rows: 3, bays: 1, roof: {type: 'spire', height: 4, color: 0x708088}}],
    alcazaba: [{x: 10, z: 6.4, row: {count: 2, step: [6, 0, -4]}, size: 5, height: 11, facade: 'slits', pattern: 'ashlar', parapet: 'battlements'}],
    cypresses: [{x: 1, z: 10, row: {count: 3, step: [2.4, 0, 0]}, part: 'cypress', height: 8}],
  },
});

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcc094, roof: 0xb88460},
  volumes: {
    nave: [{size: [20, 22], height: 13, facade: 'arches', rows: 2, parapet: 'pinnacles', roof: {type: 'hip', height: 3}}],
    chancel: [{z: -10, size: 13, sides: 10, height: 20, facade: 'arches', rows: 4, roof: {type: 'pyramid', height: 3.6}}],
    front: [{against: 'nave', size: [19, 1], height: 17}],
    triumphalArches: [{against: 'front', size: [19.2, 2], height: 18, facade: 'viaduct', bays: 3, opening: [0.75, 0.92], parapet: 'pinnacles', finial: 'cross'}],
    tower: [
      {x: -13, z: 10.6, size: 7, height: 8, tiers: 2, facade: 'blindArches', bays: 2},
      {height: 8, facade: 'belfry', bays: 3, roof: {type: 'pyramid', height: 1.6}},
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [3, 5.6], x: [-6.2, 0, 6.2]},
    {type: 'rose', on: 'front', size: 2.6, x: [-6.2, 0, 6.2], y: 11},
  ],
});
