import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcb880, accent: 0xb88c60, roof: 0x888c88},
  volumes: {
    nave: [{size: [14, 24], height: 10, facade: 'arches', roof: {type: 'gable', height: 4}}],
    front: [{against: 'nave', size: [9, 2.4], height: 12.6, pattern: 'ashlar', roof: {type: 'gable', height: 3.6, ridge: 'z'}, finial: 'cross'}],
    towers: [
      {x: 7.4, z: 12, repeat: 'x', size: 6, height: 12, pattern: 'ashlar', facade: 'blindArches', bays: 1, rows: 2},
      {size: 5.4, height: 5, facade: 'belfry', bays: 2},
    ],
  },
  features: [
    {type: 'rose', on: 'front', size: 4.4, y: 10},
    {type: 'portal', on: 'front', size: [5, 6.4], color: 'accent'},
    {type: 'stairs', on: 'front', size: [10, 0.8]},
  ],
});

export const museumOfArt = createBuilding({
  palette: {wall: 0xc88c5c, glass: 0x48a8b0, material: 'concrete'},
  volumes: {
    galleries: [
      {x: 6, size: [24, 14], chamfer: 0.7, height: 7, taper: 0.96},
      {size: [13, 9], height: 3.6, taper: 0.94, facade: 'windows'},
    ],
    auditorium: [{x: -12, size: [12, 18], chamfer: 0.7, height: 10, taper: 0.95}],
    belfries: [
      {x: -16.4, z: 8, row: {count: 2, step: [8.8, 0, 0]}, size: 4.2, chamfer: 0.5, height: 11.6, taper: 0.82},
      {height: 3, taper: 0.9, facade: 'belfry', bays: 1},
    ],
    vigas: [{x: -4, y: 5.6, z: 7.2, row: {count: 11, step: [2, 0, 0]}, size: [0.45, 1.8], height: 0.45, color: 'wood'}],
  },
  features: [
    {type: 'portal', on: 'auditorium', size: [3, 4.4], color: 'wood'},
    {type: 'balcony', on: 'auditorium', size: [5, 1.2], y: 6, color: 'wood'},
    {type: 'window', on: 'galleries', size: [1.8, 2.4], x: [-6, 0, 6], y: 1.6, color: 'wood'},
  ],
});
