import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe0d8c4, roof: 0x749490, arch: 'pointed'},
  volumes: {
    aisles: [{size: [14, 27], height: 7, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{on: 'aisles', size: [7, 27], height: 6, facade: 'lancets', roof: {type: 'gable', height: 4.6}}],
    transept: [{z: -4, size: [20, 7], height: 12.8, corners: 'buttresses', roof: {type: 'gable', height: 4.6}}],
    spire: [
      {y: 14, z: -4, size: 6.6, height: 10, facade: 'lancets', rows: 2, corners: 'turrets'},
      {size: 3.8, sides: 8, height: 7, color: 0x587870, facade: 'belfry', rows: 2, roof: {type: 'spire', height: 22, color: 0x587870}},
    ],
    front: [{against: 'aisles', size: [13, 3], height: 16, facade: 'blindArches', rows: 3, parapet: 'gables'}],
    pinnacles: [{on: 'front', x: 2.6, repeat: 'x', row: {count: 2, step: [3, 0, 0]}, size: 1.5, height: 4, facade: 'belfry', roof: {type: 'spire', height: 4, color: 'wall'}}],
    saintRomainTower: [{x: -9.4, z: 14, size: 5.6, height: 24, facade: 'belfry', rows: 4, bays: 2, roof: {type: 'pavilion', height: 7, color: 0x606c80}}],
    butterTower: [
      {x: 9.4, z: 14, size: 5.6, height: 23, color: 0xe8d0a0, facade: 'lancets', rows: 3, bays: 2, corners: 'pinnacles'},
      {size: 4.8, sides: 8, height: 5.6, color: 0xe8d0a0, facade: 'belfry', corners: 'pinnacles'},
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [4.4, 7]},
    {type: 'rose', on: 'front', size: 4.6, y: 11.6},
  ],
});

export const grosHorloge = createBuilding({
  yaws: [0],
  palette: {wall: 0xe0d0b0, roof: 0x606c80, accent: 0x904838, arch: 'segmental'},
  volumes: {
    pavilion: [
      {size: [10, 5], height: 7, facade: 'gate', opening: [0.85, 0.85]},
      {height: 8.6, color: 0x587098, roof: {type: 'pavilion', height: 6.6, dormers: 1}, finial: 'spike'},
    ],
    belfry: [
      {
        x: -8.4,
        z: -1,
        size: 6.6,
        height: 21,
        facade: 'arches',
        rows: 3,
        bays: 1,
        pattern: 'ashlar',
        parapet: 'gallery',
        roof: {type: 'dome', height: 3.6, sides: 8},
        finial: 'lantern',
      },
    ],
    house: [{x: 9, size: [8, 7], height: 11, color: 0xf4e8d0, facade: 'halfTimbered', roof: {type: 'gable', height: 4.6, ridge: 'z'}}],
  },
  features: [
    {type: 'panel', on: 'pavilion', size: [7.6, 7.6], y: 7.4, color: 'gold'},
    {type: 'clock', on: 'pavilion', size: 6.2, y: 11.2, z: 0.3},
  ],
});
