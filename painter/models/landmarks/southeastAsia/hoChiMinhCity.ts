import {createBuilding} from '@veduta/painter/models/archetypes';

export const notreDameCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xd07854, trim: 0xf0dcc0, roof: 0xb85c40, material: 'brick'},
  volumes: {
    nave: [
      {size: [14, 22], height: 6, facade: 'arches', roof: {type: 'hip', height: 2}},
      {size: [8, 21], height: 4, facade: 'pairedArches', roof: {type: 'gable', height: 3.4}},
    ],
    front: [{z: 11, size: [6.4, 4], height: 14, roof: {type: 'gable', height: 3, ridge: 'z'}}],
    towers: [
      {x: 5.6, z: 11, repeat: 'x', size: 5, height: 7, tiers: 3, shrink: 0.97, facade: 'arches', bays: 2},
      {height: 0.4, corners: 'pinnacles', roof: {type: 'spire', height: 11, color: 0xc8d0d4}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'rose', on: 'front', size: 4, y: 9.6},
    {type: 'portal', on: 'front', size: [3.8, 6]},
  ],
});

export const bitexcoTower = createBuilding({
  palette: {wall: 0xe0e4e8, glass: 0x78a8c8, material: 'metal'},
  volumes: {
    podium: [{size: [19, 14], plan: 'round', height: 3.4, facade: 'ribbons'}],
    tower: [{size: [12, 9], plan: 'round', height: 52, taper: 0.42, bulge: 0.16, slope: -7, shift: [-1.4, 0], facade: 'curtainWall'}],
    helipad: [
      {x: 4.6, y: 37, z: 1, size: 4, plan: 'round', height: 2, taper: 2.6, shift: [1.6, 0]},
      {size: 8, height: 0.2, color: 0x789888},
    ],
  },
});
