import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const churchillDowns = createBuilding({
  palette: {wall: 0xfaf8f2, roof: 0x687480},
  volumes: {
    grandstand: [{size: [38, 9], height: 9, facade: 'loggia', rows: 2, bays: 12, roof: {type: 'gable', height: 3}}],
    twinSpires: [{x: 7, y: 10, z: 1, repeat: 'x', size: 4, sides: 8, height: 5.6, facade: 'arches', roof: {type: 'spire', height: 8}, finial: 'spike'}],
    seats: [{z: 6.4, size: [38, 5], height: 3.4, taper: [1, 0.1], shift: [0, -2], facade: 'steps', color: 0x58886c}],
    track: [{z: 13, size: [40, 7], height: 0.2, color: 0xb88858}],
    horses: [{x: -10, y: 0.2, z: 12, yaw: 90, row: {count: 3, step: [9, 0, 1]}, statue: 'equestrian', height: 3.6, color: 0x784830}],
  },
});

export const sluggerMuseum = createBuilding({
  palette: {wall: 0xb86048, trim: 0xe4d4b8, material: 'brick'},
  volumes: {
    factory: [
      {size: [24, 13], height: 4, facade: 'loggia'},
      {height: 13, facade: 'arches', rows: 4},
    ],
    bat: [
      {x: 4, z: 10, pitch: -8, roll: 6, profile: listPoints([0, 0], [1.7, 0.4], [1.9, 3], [1.8, 11], [0.9, 20], [0.7, 29], [1.3, 29.8], [1.3, 30.4], [0, 30.8]), color: 0xe8c488},
    ],
  },
});
