import {createBuilding} from '@veduta/painter/models/archetypes';

export const burgplatz = createBuilding({
  isSacred: true,
  palette: {wall: 0xc8b494, roof: 0x70a894},
  volumes: {
    nave: [{x: 2, z: -7, size: [24, 8], height: 9, facade: 'arches', roof: {type: 'gable', height: 4.6}}],
    westwork: [
      {x: -12, z: -7, size: [5, 13], height: 15, pattern: 'ashlar'},
      {size: [4, 5], height: 5, facade: 'belfry', roof: {type: 'gable', height: 3.6, ridge: 'x'}},
    ],
    towers: [{x: -12, y: 15, z: -11.4, row: {count: 2, step: [0, 0, 8.8]}, size: 4.2, sides: 8, height: 8, facade: 'pairedArches', roof: {type: 'pyramid', height: 2.4}}],
    castle: [{x: 14, z: 3, size: [6, 13], height: 7, facade: 'pairedArches', pattern: 'ashlar', roof: {type: 'gable', height: 4, color: 0xb86048}}],
    lion: [
      {x: -4, z: 7, size: [9, 6], height: 1.2, taper: 0.8, facade: 'steps'},
      {size: [6.6, 3.6], height: 6, taper: 0.75, pattern: 'ashlar'},
      {size: [7.4, 3.4], height: 0.6},
      {yaw: 90, statue: 'lion', height: 4.2, color: 0x589078},
    ],
  },
});
