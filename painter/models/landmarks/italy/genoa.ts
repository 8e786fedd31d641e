import {createBuilding} from '@veduta/painter/models/archetypes';

export const lanterna = createBuilding({
  hill: {height: 6, cover: 'rock', summitRadius: 10},
  palette: {wall: 0xd4c4a8},
  volumes: {
    tower: [
      {size: 12, height: 3, facade: 'rampart', taper: 0.9},
      {size: 6, height: 17, pattern: 'ashlar', parapet: 'gallery'},
      {size: 4.6, height: 16, pattern: 'ashlar', facade: 'slits', bays: 1, parapet: 'gallery'},
      {size: 3, sides: 12, height: 1.6},
      {height: 2.6, facade: 'curtainWall', roof: {type: 'dome', height: 1.8}, finial: 'beacon'},
    ],
  },
  features: [
    {type: 'panel', on: 'tower', size: [4, 5], y: 10, color: 'white'},
    {type: 'panel', on: 'tower', size: [1, 5], y: 10, z: 0.1, color: 0xd03038},
    {type: 'panel', on: 'tower', size: [4, 1], y: 12.2, z: 0.15, color: 0xd03038},
    {type: 'panel', on: 'tower', size: [3, 1], y: 15.3, color: 'gold'},
  ],
});

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xece8dc, accent: 0x60646c, roof: 0x808890, arch: 'pointed'},
  volumes: {
    nave: [{size: [16, 22], height: 10, facade: 'arches', pattern: 'stripes', roof: {type: 'gable', height: 4}}],
    front: [{against: 'nave', size: [18, 5.4], height: 17, pattern: 'stripes', roof: {type: 'gable', height: 3, size: [7, 5.4], ridge: 'z'}}],
    bellTower: [
      {on: 'front', x: 6.2, size: 5.4, height: 5, pattern: 'stripes', facade: 'pairedArches'},
      {height: 7, facade: 'belfry', bays: 2, parapet: 'balustrade'},
      {size: 3.8, sides: 8, height: 2, roof: {type: 'dome', height: 2.4}, finial: 'lantern'},
    ],
    loggia: [{on: 'front', x: -6.2, size: 5.4, height: 3.6, facade: 'loggia', bays: 3, roof: {type: 'pyramid', height: 1.6}}],
    dome: [{y: 12, z: -6, size: 8, sides: 8, height: 4.6, facade: 'arches', roof: {type: 'dome', height: 4.6}, finial: 'lantern'}],
  },
  features: [
    {type: 'portal', on: 'front', size: [4.6, 7.4], x: [-5.8, 0, 5.8]},
    {type: 'rose', on: 'front', size: 5, y: 12.4},
    {type: 'tracery', on: 'front', size: [2.4, 3.2], x: [-6, 6], y: [8.6, 12.8]},
  ],
});
