import {createBuilding} from '@veduta/painter/models/archetypes';

export const goldenDome = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe4d0a0, trim: 0xf4ecd8, roof: 0x6c747c},
  volumes: {
    hall: [{size: [32, 10], height: 11, facade: 'arches', rows: 4, roof: {type: 'mansard', height: 3}}],
    wings: [{x: 13, z: 1, repeat: 'x', size: [7, 13], height: 11.2, facade: 'arches', rows: 4, roof: {type: 'gable', height: 4, ridge: 'z'}}],
    entrance: [{z: 5, size: [9, 7], height: 13, facade: 'arches', rows: 4, corners: 'pinnacles', roof: {type: 'gable', height: 4, ridge: 'z'}}],
    dome: [
      {y: 12, size: 9, height: 5},
      {size: 8, sides: 8, height: 5.6, facade: 'pilasters', color: 'trim'},
      {size: 7.6, sides: 16, height: 1.4, facade: 'oculi', color: 'trim', roof: {type: 'pointedDome', height: 6.4, color: 'gold'}},
      {statue: 'figure', height: 5, color: 'gold'},
    ],
  },
  features: [{type: 'stairs', on: 'entrance', size: [5, 3]}],
});

export const hesburghLibrary = createBuilding({
  apron: 'garden',
  palette: {wall: 0xdcc8a0, accent: 0xb89068, roof: 0x8c98a4, material: 'concrete'},
  volumes: {
    podium: [{size: [30, 18], height: 4.4, facade: 'fins'}],
    tower: [
      {y: 4.4, size: [18, 12], height: 23, facade: 'slits'},
      {size: [12, 8], height: 2},
    ],
    mural: [{y: 5, z: 6, size: [11, 0.8], height: 21, pattern: 'mosaic'}],
    christ: [{y: 12, z: 6.6, statue: 'figure', height: 12, rightArm: 'raised', leftArm: 'raised', headdress: 'halo', color: 0xf4e8d0}],
    pool: [{z: 15, size: [10, 10], height: 0.4, facade: 'basin'}],
  },
});
