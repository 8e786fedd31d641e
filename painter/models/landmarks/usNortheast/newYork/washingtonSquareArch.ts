import {createBuilding} from '@veduta/painter/models/archetypes';

export const washingtonSquareArch = createBuilding({
  palette: {wall: 0xf0ece0, roof: 0xd8d4c8},
  volumes: {
    arch: [
      {z: -5, size: [17, 6], height: 16, facade: 'gate', opening: [0.5, 0.84]},
      {size: [17.6, 6.6], height: 1},
      {size: [16.6, 5.8], height: 3.6},
    ],
    fountain: [{z: 8, part: 'fountain', size: 12, height: 4}],
  },
  features: [
    {type: 'statue', on: 'arch', size: [2.4, 6], x: [-6.3, 6.3], y: 2},
    {type: 'coatOfArms', on: 'arch', size: [2.2, 2.8], x: [-6.3, 6.3], y: 11},
    {type: 'relief', on: 'arch', size: [13, 2.4], y: 17.6},
  ],
});
