import {createBuilding} from '@veduta/painter/models/archetypes';

export const martyrsMonument = createBuilding({
  isSacred: true,
  apron: 'round',
  palette: {wall: 0x38b8c4, material: 'gloss'},
  volumes: {
    platform: [{size: [40, 32], plan: 'round', height: 1, color: 0xece4d4}],
    halfDomes: [
      {x: 7, y: 1, z: -3, yaw: -90, repeat: 2, size: [18, 9], plan: 'semicircle', height: 8, taper: 1.2, bulge: 0.05, shift: [0, -0.9]},
      {height: 9, taper: 0.62, bulge: 0.08, shift: [0, 2.05]},
      {height: 8, taper: 0.01, shift: [0, 3.3]},
    ],
    flagpole: [{y: 1, size: 0.6, height: 4, color: 'gold', flag: [[0xce1126], [0xffffff], [0x202020]]}],
  },
});

export const kadhimiyaMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcc090, accent: 0x38a0b8, roof: 0xecbc40, arch: 'pointed'},
  volumes: {
    court: [{size: [36, 27], thickness: 2.4, height: 4, facade: 'loggia'}],
    shrine: [{size: [22, 14], height: 9, facade: 'blindArches', pattern: 'mosaic'}],
    domes: [{on: 'shrine', x: 4.2, repeat: 'x', size: 6.6, plan: 'round', height: 4, color: 'gold', roof: {type: 'bulbousDome', height: 7, color: 'gold'}, finial: 'spike'}],
    minarets: [
      {x: 11, z: 7, repeat: 'xz', size: 2, sides: 8, height: 12, color: 'accent'},
      {height: 8, color: 'gold', parapet: 'gallery'},
      {size: 1.4, height: 4, color: 'gold', roof: {type: 'bulbousDome', height: 2}},
    ],
  },
  features: [{type: 'iwan', on: 'shrine', size: [7, 10]}],
});
