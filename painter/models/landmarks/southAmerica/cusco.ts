import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xc08c6c, trim: 0xd0a484, roof: 0xb86444},
  volumes: {
    nave: [{size: [24, 20], height: 10, pattern: 'ashlar', roof: {type: 'hip', height: 2.4}}],
    front: [{against: 'nave', size: [18, 2], height: 11.6, pattern: 'ashlar', parapet: 'urns'}],
    towers: [
      {x: 12, z: 9.4, repeat: 'x', size: 6.6, height: 11.6, pattern: 'ashlar'},
      {size: 6.2, height: 5.4, facade: 'belfry', bays: 2, corners: 'pinnacles', roof: {type: 'dome', height: 3, sides: 16, size: 5, color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'frontispiece', on: 'front', size: [7.6, 14]},
    {type: 'portal', on: 'front', size: [2.8, 5.4], x: [-6.4, 6.4]},
    {type: 'stairs', on: 'front', size: [28, 1.2], z: 0.8},
  ],
});

export const qorikancha = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xc8a480, roof: 0xb86444},
  volumes: {
    terraces: [
      {size: [38, 26], height: 1.4, facade: 'rampart', color: 0x88847c},
      {height: 0.2, color: 'lawn'},
      {z: -3, size: [34, 19], height: 1.6, facade: 'rampart', color: 0x88847c},
      {height: 0.2, color: 'lawn'},
    ],
    incaWall: [{x: -10, y: 3.4, z: 2, size: 11, plan: 'round', height: 4.4, taper: 0.92, pattern: 'ashlar', color: 0x686468}],
    church: [{x: -10, y: 3.4, z: -4, size: [8.6, 14], height: 11, facade: 'arches', rows: 2, roof: {type: 'gable', height: 2.6}}],
    convent: [
      {x: 5, y: 3.4, z: -4, size: [22, 10], height: 4, pattern: 'ashlar'},
      {height: 3.4, facade: 'loggia', color: 'white', roof: {type: 'hip', height: 2.4}},
    ],
    tower: [
      {x: -3, y: 3.4, z: -9, size: 4.8, height: 13},
      {height: 5, facade: 'belfry', bays: 2, corners: 'pinnacles', roof: {type: 'dome', height: 2.6, sides: 8, color: 'wall'}, finial: 'cross'},
    ],
  },
});
