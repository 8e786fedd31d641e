import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xe0bc88, roof: 0xc08c64, arch: 'pointed'},
  volumes: {
    seaWall: [{size: [38, 22], height: 3.4, facade: 'rampart'}],
    aisles: [{on: 'seaWall', size: [30, 14], height: 10, facade: 'arches'}],
    nave: [{on: 'seaWall', size: [31, 7], height: 17, facade: 'arches', rows: 2, roof: {type: 'gable', height: 2}}],
    buttresses: [{on: 'seaWall', x: -13, z: 7.6, repeat: 'z', row: {count: 15, step: [1.9, 0, 0]}, size: [0.7, 2], height: 10.6, hasCornice: false}],
    greatButtresses: [
      {on: 'seaWall', x: -11.1, z: 6.6, repeat: 'z', row: {count: 7, step: [3.8, 0, 0]}, size: [1, 4.4], height: 14.4, hasCornice: false},
      {z: 1.4, size: 1.1, height: 4.4, taper: 0},
    ],
    westTurrets: [{on: 'seaWall', x: -15.6, z: 4, repeat: 'z', size: 3, sides: 8, height: 22, facade: 'blindArches', rows: 4, roof: {type: 'spire', height: 6.6, color: 'wall'}}],
    apse: [{on: 'seaWall', x: 16.6, size: [4, 6], height: 9, facade: 'lancets'}],
  },
  features: [{type: 'rose', on: 'nave', size: 5.4, y: 13.4, faces: 'sides', z: 0.2}],
});

export const bellverCastle = createBuilding({
  hill: {height: 7, cover: 'forest', summitRadius: 18},
  palette: {wall: 0xe0c8a0},
  volumes: {
    ring: [
      {size: 24, plan: 'round', height: 2.4, taper: 0.88},
      {size: 21, thickness: 3.4, height: 7, pattern: 'ashlar', facade: 'slits'},
    ],
    gallery: [{y: 2.4, size: 14.4, plan: 'round', thickness: 1.4, height: 6.4, facade: 'loggia', rows: 2}],
    towers: [{x: 10.6, repeat: 4, size: 4.4, sides: 12, height: 10.6, pattern: 'ashlar'}],
    keep: [{x: -17, z: -4, size: 6, sides: 14, height: 18, pattern: 'ashlar', parapet: 'machicolations', flag: 'ES'}],
    bridge: [{x: -12, z: -3, size: [6, 1.6], height: 9.4, facade: 'viaduct', bays: 1}],
  },
});
