import {createBuilding} from '@veduta/painter/models/archetypes';

export const angkorWat = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xb0a080, trim: 0xc0b090, roof: 0x8c8068, accent: 0x9c9074, arch: 'flat'},
  volumes: {
    outerGallery: [{size: [40, 30], thickness: 2.6, height: 3, facade: 'loggia', roof: {type: 'hip', height: 1.4}}],
    entrance: [{z: 14, size: [7, 5], height: 4.4, facade: 'loggia', bays: 3, roof: {type: 'stepped', height: 3}}],
    terrace: [
      {size: [27, 21], height: 6, taper: 0.82, facade: 'steps'},
      {thickness: 2.4, height: 2.6, facade: 'loggia', roof: {type: 'hip', height: 1.2}},
    ],
    centralTower: [
      {y: 6, size: 6.6, plan: 'redented', height: 9},
      {size: 6.8, sides: 8, height: 1.7, tiers: 4, shrink: 0.88},
      {height: 0, roof: {type: 'shikhara', height: 5}},
    ],
    cornerTowers: [
      {x: 9.4, y: 6, z: 7, repeat: 'xz', size: 4.6, height: 5, facade: 'belfry', bays: 1},
      {size: 5, sides: 8, height: 1.3, tiers: 3, shrink: 0.88},
      {height: 0, roof: {type: 'shikhara', height: 4.4}},
    ],
  },
});

export const bayon = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xa8a088, roof: 0x949078, arch: 'flat'},
  volumes: {
    terrace: [{size: [36, 18], height: 4, facade: 'loggia', pattern: 'ashlar'}],
    centralTower: [{y: 4, size: 8, height: 14, taper: 0.85, facade: 'rampart', roof: {type: 'shikhara', height: 7}}],
    centralFaces: [{on: 'centralTower', y: -8, z: 2.4, repeat: 4, statue: 'head', height: 8.6, color: 'wall'}],
    sideTowers: [{x: 12, y: 4, z: 2, repeat: 'x', size: 6, height: 9, taper: 0.85, facade: 'rampart', roof: {type: 'shikhara', height: 5}}],
    sideFaces: [{on: 'sideTowers', y: -6, z: 1.8, repeat: 4, statue: 'head', height: 6.4, color: 'wall'}],
  },
});
