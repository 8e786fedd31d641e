import {createBuilding} from '@veduta/painter/models/archetypes';

export const boudhanath = createBuilding({
  isSacred: true,
  apron: 'round',
  palette: {wall: 0xfaf6ec, material: 'plaster'},
  volumes: {
    mandala: [
      {size: 32, plan: 'redented', height: 1.6, tiers: 3, shrink: 0.87},
      {size: 20, plan: 'round', height: 1, roof: {type: 'dome', height: 7, color: 'wall'}},
    ],
    harmika: [
      {y: 12.4, size: 5.6, height: 4, color: 'gold'},
      {size: 5.4, height: 8, taper: 0.3, facade: 'steps', rows: 13, color: 'gold'},
      {size: 3.6, plan: 'round', height: 1.4, color: 0xd84838, roof: {type: 'concave', height: 3, color: 'gold'}},
    ],
    redFlags: [
      {
        repeat: 3,
        path: [
          [0, 24, 1],
          [0, 13, 8],
          [0, 4, 15],
        ],
        thickness: 0.3,
        color: 0xe04838,
      },
    ],
    blueFlags: [
      {
        repeat: 3,
        path: [
          [0, 24, -1],
          [0, 13, -8],
          [0, 4, -15],
        ],
        thickness: 0.3,
        color: 0x3878d8,
      },
    ],
    greenFlags: [
      {
        repeat: 2,
        path: [
          [1, 24, 0],
          [8, 13, 0],
          [15, 4, 0],
        ],
        thickness: 0.3,
        color: 0x38a860,
      },
    ],
  },
  features: [
    {type: 'panel', on: 'harmika', size: [1.9, 0.9], x: [-1.3, 1.3], y: 1.9, faces: 'all', color: 'white'},
    {type: 'panel', on: 'harmika', size: [0.8, 0.7], x: [-1.3, 1.3], y: 2.1, z: 0.15, faces: 'all', color: 0x2848a0},
  ],
});

export const durbarSquare = createBuilding({
  isSacred: true,
  palette: {wall: 0xb86044, trim: 0x78442c, roof: 0x9c6044, material: 'wood'},
  volumes: {
    majuDega: [
      {x: -7, size: 19, height: 7, taper: 0.45, facade: 'steps', rows: 9},
      {size: 7, height: 3, tiers: 3, shrink: 0.72, facade: 'timber', roof: {type: 'curvedHip', height: 2.4}, finial: 'spike'},
    ],
    narayanTemple: [
      {x: 11, z: 3, size: 13, height: 3.6, taper: 0.55, facade: 'steps', rows: 5},
      {size: 5.4, height: 2.6, tiers: 3, shrink: 0.72, facade: 'timber', roof: {type: 'curvedHip', height: 2}, finial: 'spike'},
    ],
    shrine: [{x: -2, z: 12, size: 3.4, height: 3, color: 'white', facade: 'loggia', roof: {type: 'shikhara', height: 6, color: 'white'}}],
  },
});
