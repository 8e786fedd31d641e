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
      {x: 8, z: 11, pitch: -7, roll: 13, profile: listPoints([0, 0], [1.9, 0.3], [2.3, 2], [2.2, 11], [1.6, 17], [0.85, 24], [0.75, 32]), color: 0xf0cc90},
      {profile: listPoints([0.8, 0], [1.6, 0.5], [1.6, 1.1], [0, 1.5]), color: 0xf0cc90},
    ],
  },
});
