import {createBuilding} from '@veduta/painter/models/archetypes';

export const alAminMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xe8c488, roof: 0x3898dc, arch: 'pointed'},
  volumes: {
    hall: [
      {size: 20, height: 10, facade: 'arches', bays: 5},
      {size: 12, height: 3},
      {size: 11, sides: 16, height: 2, facade: 'arches', roof: {type: 'dome', height: 6}, finial: 'crescent'},
    ],
    halfDomes: [{y: 10, z: 6, repeat: 4, size: 7, sides: 12, height: 1, roof: {type: 'dome', height: 3.4}}],
    minarets: [
      {x: 10, z: 10, repeat: 'xz', size: 2.6, height: 13},
      {size: 2, sides: 8, height: 7, tiers: 2, shrink: 0.85, parapet: 'gallery'},
      {size: 1.4, height: 3, roof: {type: 'spire', height: 4.4, color: 'wall'}, finial: 'spike'},
    ],
  },
});

export const pigeonRocks = createBuilding({
  site: 'offshore',
  palette: {wall: 0xdcc8a4},
  volumes: {
    archLegs: [{x: -12, row: {count: 2, step: [13, 0, 0]}, part: 'rock', size: [8, 11], height: 14, color: 'wall'}],
    archCrown: [{x: -5.5, y: 8, part: 'rock', size: [18, 10], height: 11, color: 'wall'}],
    stack: [{x: 13, part: 'rock', size: 8, height: 16, color: 'wall'}],
  },
});
