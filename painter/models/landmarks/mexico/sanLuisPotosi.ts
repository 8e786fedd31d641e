import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cajaDelAgua = createBuilding({
  apron: 'round',
  palette: {wall: 0xdcac9c, trim: 0xecc8b8, accent: 0xc89484, roof: 0xdcac9c},
  volumes: {
    cistern: [
      {size: 20, plan: 'round', height: 1.2, taper: 0.86, facade: 'steps'},
      {size: 12, sides: 8, height: 9, pattern: 'panels'},
      {size: 13.4, sides: 16, height: 0.9, roof: {type: 'bellDome', height: 8, ribs: 'trim'}},
      {profile: listPoints([1, 0], [0.6, 1], [1.4, 2.4], [0, 5]), isSmooth: true},
    ],
    urnPedestals: [{x: 7.4, z: 7.4, repeat: 'xz', size: 1.8, height: 3.6}, {profile: listPoints([0.4, 0], [1, 1], [0.5, 2], [0, 2.8])}],
  },
  features: [
    {type: 'column', on: 'cistern', size: [1, 8.6], x: [-2.4, 2.4], y: 1.2, faces: 'all'},
    {type: 'coatOfArms', on: 'cistern', size: [2.6, 3.2], y: 5, faces: 'all'},
  ],
});

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xd8a488, trim: 0xe8ccb4, roof: 0xc89878},
  volumes: {
    nave: [
      {size: [16, 24], height: 11, facade: 'oculi', parapet: 'balustrade'},
      {z: -5, size: 8, sides: 8, height: 3, roof: {type: 'dome', height: 4.4}, finial: 'lantern'},
    ],
    front: [{z: 12, size: [11, 6], chamfer: 2, height: 13, facade: 'niches', rows: 2, parapet: 'statues'}],
    southTower: [
      {x: 8, z: 11, size: 5, height: 12},
      {size: 4.8, height: 4.6, tiers: 3, shrink: 0.84, facade: 'belfry', bays: 2, color: 0xd08868},
      {size: 2.4, sides: 8, height: 0.6, roof: {type: 'dome', height: 1.8}, finial: 'cross'},
    ],
    northTower: [
      {x: -8, z: 11, size: 5, height: 12},
      {size: 4.8, height: 4.6, tiers: 3, shrink: 0.84, facade: 'belfry', bays: 2, color: 0xc4c0b8},
      {size: 2.4, sides: 8, height: 0.6, roof: {type: 'dome', height: 1.8}, finial: 'cross'},
    ],
  },
  features: [{type: 'portal', on: 'front', size: [3.4, 5.6], z: 0.3}],
});
