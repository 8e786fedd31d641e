import {createBuilding} from '@veduta/painter/models/archetypes';

export const bryggen = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xb44434, trim: 0xf8f0e0, roof: 0xb06848, material: 'wood'},
  volumes: {
    redHouses: [{x: -16.8, row: {count: 3, step: [16.8, 0, 0]}, size: [5.4, 15], height: 8, facade: 'windows', roof: {type: 'gable', height: 5, ridge: 'z'}}],
    ochreHouses: [
      {x: -11.2, row: {count: 2, step: [22.4, 0, 0]}, size: [5.4, 15.6], height: 8.6, color: 0xe4a840, facade: 'windows', roof: {type: 'gable', height: 5, ridge: 'z'}},
    ],
    whiteHouses: [
      {
        x: -5.6,
        row: {count: 2, step: [11.2, 0, 0]},
        size: [5.4, 14.6],
        height: 7.6,
        color: 0xf4ecdc,
        facade: 'windows',
        roof: {type: 'gable', height: 5, ridge: 'z', color: 0x70686c},
      },
    ],
  },
});

export const fantoftStaveChurch = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0x946440, roof: 0x6c5444, material: 'wood'},
  volumes: {
    nave: [
      {size: [18, 13], height: 2.6, facade: 'belfry', roof: {type: 'hip', height: 3}},
      {size: [13, 8.6], height: 1.8, roof: {type: 'hip', height: 3}},
      {size: [10, 5], height: 2, roof: {type: 'gable', height: 5}},
    ],
    turret: [
      {y: 15.5, size: [4, 3], height: 3, facade: 'belfry', roof: {type: 'gable', height: 2.6}},
      {y: -1, size: 1.6, height: 2, roof: {type: 'spire', height: 6}},
    ],
    porch: [{z: 6.6, size: 4, height: 3, facade: 'gate', roof: {type: 'gable', height: 3.6, ridge: 'z'}}],
    dragonHeads: [
      {
        x: 5,
        y: 17,
        repeat: 'x',
        path: [
          [0, 0, 0],
          [1.6, 1, 0],
          [2.2, 2.8, 0],
          [3.4, 3.2, 0],
        ],
        thickness: [1, 0.8, 0.7, 0.3],
        color: 'roof',
      },
    ],
  },
});
