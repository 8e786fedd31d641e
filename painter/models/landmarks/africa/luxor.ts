import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const luxorTemple = createBuilding({
  palette: {wall: 0xe0bc84, trim: 0xe0bc84, arch: 'flat'},
  volumes: {
    pylons: [{x: 9.6, repeat: 'x', size: [16, 6], height: 15, taper: [0.84, 0.6], pattern: 'ashlar'}],
    colonnade: [{z: -11, size: [10, 16], height: 11, facade: 'columns'}],
    seatedColossi: [
      {x: 4.2, z: 5.4, repeat: 'x', size: [3.6, 4], height: 1.6},
      {statue: 'figure', stance: 'seated', height: 11, color: 0xb89470, leftArm: 'resting', rightArm: 'resting', headdress: 'topknot'},
    ],
    standingColossi: [
      {x: 12.6, z: 4.6, repeat: 'x', size: 3, height: 1.2},
      {statue: 'figure', height: 9, color: 0xb89470, isRobed: false, headdress: 'topknot'},
    ],
    obelisk: [{x: -7.6, z: 10, part: 'obelisk', size: 2.2, height: 19, color: 0xdca884}],
  },
});

export const hatshepsutTemple = createBuilding({
  palette: {wall: 0xecd0a0, trim: 0xecd0a0, arch: 'flat'},
  volumes: {
    cliff: [{z: -15, size: [42, 10], chamfer: 3, height: 21, taper: [0.9, 0.6], facade: 'cliff', color: 0xcca070}],
    lowerTerrace: [{size: [36, 20], height: 3.6, facade: 'loggia', bays: 18}],
    middleTerrace: [{y: 3.6, z: -4, size: [33, 12], height: 3.6, facade: 'loggia', bays: 16}],
    upperTerrace: [{y: 7.2, z: -7, size: [28, 6], height: 3.6, facade: 'loggia', bays: 14}],
    ramps: [{yaw: 90, outline: listPoints([-18, 0], [0, 0], [0, 7.3], [-2, 7.3], [-9, 3.7], [-10.4, 3.7]), depth: 3.4, facade: 'steps'}],
  },
});
