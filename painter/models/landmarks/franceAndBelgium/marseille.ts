import {createBuilding} from '@veduta/painter/models/archetypes';

export const notreDameDeLaGarde = createBuilding({
  isSacred: true,
  hill: {height: 9, cover: 'dry', summitRadius: 16},
  palette: {wall: 0xf0e8d4, accent: 0x889484, roof: 0xd4ccb8},
  volumes: {
    fort: [{size: [26, 14], height: 4, facade: 'rampart', taper: 0.94, color: 0xd4c8ac}],
    nave: [{on: 'fort', x: 2, size: [18, 8], height: 7, facade: 'arches', pattern: 'stripes', roof: {type: 'gable', height: 2}}],
    transept: [{on: 'fort', x: 6.6, size: [6, 12], height: 7.2, facade: 'arches', pattern: 'stripes', roof: {type: 'gable', height: 2}}],
    dome: [{on: 'transept', size: 6, sides: 8, height: 4.4, facade: 'arches', pattern: 'stripes', roof: {type: 'dome', height: 4, ribs: 'trim'}, finial: 'cross'}],
    tower: [
      {on: 'fort', x: -8.4, size: 5.4, height: 12, pattern: 'stripes'},
      {height: 6, facade: 'belfry', bays: 3, pattern: 'stripes', corners: 'statues'},
      {size: 3.4, sides: 10, height: 4, facade: 'belfry'},
      {statue: 'figure', height: 7.6, headdress: 'crown', leftArm: 'bent', color: 'gold'},
    ],
  },
});

export const majorCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xece0c8, accent: 0x78887c, roof: 0xb8b8ac},
  volumes: {
    aisles: [{size: [16, 26], height: 7, facade: 'arches', pattern: 'stripes'}],
    nave: [{z: 1, size: [8, 28], height: 14, pattern: 'stripes', roof: {type: 'gable', height: 2}}],
    towers: [
      {x: 6.2, z: 13, repeat: 'x', size: 4.8, height: 15, pattern: 'stripes'},
      {height: 5, facade: 'belfry', bays: 2, pattern: 'stripes', corners: 'pinnacles', roof: {type: 'pointedDome', height: 4.6, sides: 12}, finial: 'cross'},
    ],
    dome: [
      {y: 13, z: -6, size: 11, sides: 8, height: 8, facade: 'arches', pattern: 'stripes', corners: 'pinnacles', roof: {type: 'dome', height: 7, ribs: 'trim'}, finial: 'lantern'},
    ],
    sideDomes: [
      {x: 9, z: -6, repeat: 'x', size: 7.4, height: 12, facade: 'arches', pattern: 'stripes'},
      {size: 6, sides: 8, height: 3, facade: 'arches', roof: {type: 'dome', height: 4}, finial: 'ball'},
    ],
  },
  features: [{type: 'portal', on: 'nave', size: [6, 11]}],
});
