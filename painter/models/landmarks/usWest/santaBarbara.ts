import {createBuilding} from '@veduta/painter/models/archetypes';

export const mission = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xecd8b8, trim: 0xe4b8a0, roof: 0xc06844},
  volumes: {
    nave: [{x: 9, size: [11, 20], height: 11, pattern: 'ashlar', roof: {type: 'pediment', height: 3, ridge: 'z'}}],
    towers: [
      {x: 1.6, z: 8, row: {count: 2, step: [14.8, 0, 0]}, size: 5.6, height: 10.6, pattern: 'ashlar'},
      {size: 5, height: 3.4, facade: 'belfry', bays: 1},
      {size: 4.2, height: 3.2, facade: 'belfry', bays: 1, roof: {type: 'dome', height: 2.4, sides: 16, color: 0xe09888}, finial: 'cross'},
    ],
    convento: [
      {x: -11.4, z: 6, size: [21, 8], height: 3.8, facade: 'loggia', bays: 8, color: 'white'},
      {height: 2.8, facade: 'windows', color: 'white', roof: {type: 'gable', height: 2.4}},
    ],
    fountain: [{x: -9, z: 15, part: 'fountain', size: 6, height: 3}],
  },
  features: [
    {type: 'portal', on: 'nave', size: [2.8, 4.6]},
    {type: 'column', on: 'nave', size: [0.8, 10], x: [-4, -3, -2, 2, 3, 4]},
    {type: 'rose', on: 'nave', size: 2, y: 7.4},
  ],
});

export const countyCourthouse = createBuilding({
  apron: 'garden',
  palette: {wall: 0xfcf8ec, trim: 0xdcc098, roof: 0xc46440, material: 'plaster'},
  volumes: {
    hall: [{size: [34, 9], height: 9, facade: 'arches', rows: 2, roof: {type: 'gable', height: 2.6}}],
    wing: [{x: -14, z: 8, size: [8, 12], height: 8, facade: 'windows', roof: {type: 'gable', height: 2.6}}],
    tower: [
      {x: 3, z: 3, size: 6.6, height: 14},
      {height: 5, facade: 'clocks'},
      {height: 3.6, facade: 'loggia', bays: 3, roof: {type: 'pyramid', height: 2}},
    ],
    archway: [{x: -4.6, z: 4, size: [9, 4], height: 10.4, roof: {type: 'gable', height: 2.4, ridge: 'z'}}],
    turret: [{x: 16, z: 4.6, size: 5, plan: 'round', height: 10, facade: 'slits', roof: {type: 'pyramid', height: 2}}],
    palms: [{x: 7, z: 12, row: {count: 2, step: [6, 0, 1]}, part: 'palm', height: 13, size: 6}],
  },
  features: [{type: 'portal', on: 'archway', size: [6.6, 8]}],
});
