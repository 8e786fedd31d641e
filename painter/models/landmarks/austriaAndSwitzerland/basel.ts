import {createBuilding} from '@veduta/painter/models/archetypes';

export const minster = createBuilding({
  isSacred: true,
  palette: {wall: 0xc87864, roof: 0x588c60, accent: 0x489060, trim: 0xe0b898, arch: 'pointed'},
  volumes: {
    aisles: [{size: [15, 23], height: 6, facade: 'lancets', roof: {type: 'hip', height: 2}}],
    nave: [{z: 1.4, size: [7.4, 27], height: 11.6, facade: 'arches', rows: 2, roof: {type: 'patterned', height: 5.6}}],
    transept: [{z: -5, size: [20, 7], height: 11.4, roof: {type: 'patterned', height: 5.6}}],
    towers: [
      {x: 5.4, z: 13, repeat: 'x', size: 4.6, height: 15, pattern: 'ashlar', facade: 'slits'},
      {height: 5, facade: 'belfry', bays: 1, parapet: 'gallery'},
      {size: 3.6, sides: 8, height: 5, facade: 'belfry', corners: 'pinnacles', roof: {type: 'spire', height: 10, isOpenwork: true, color: 'wall'}},
    ],
  },
  features: [
    {type: 'portal', on: 'nave', size: [4, 6], z: 0.2},
    {type: 'rose', on: 'transept', size: 4, y: 8, faces: 'sides'},
  ],
});

export const rocheTowers = createBuilding({
  floodlight: 0,
  palette: {wall: 0xf4f4f0, material: 'concrete'},
  volumes: {
    firstTower: [
      {x: -9, z: 5, size: [16, 8], height: 9, facade: 'ribbons'},
      {x: 1, size: [14, 8], height: 9, facade: 'ribbons'},
      {x: 1, size: [12, 8], height: 9, facade: 'ribbons'},
      {x: 1, size: [10, 8], height: 9, facade: 'ribbons'},
      {x: 1, size: [8, 8], height: 7, facade: 'ribbons'},
    ],
    secondTower: [
      {x: 8, z: -4, size: [16, 8], height: 13, facade: 'ribbons'},
      {x: 1, size: [14, 8], height: 9, facade: 'ribbons'},
      {x: 1, size: [12, 8], height: 9, facade: 'ribbons'},
      {x: 1, size: [10, 8], height: 9, facade: 'ribbons'},
      {x: 1, size: [8, 8], height: 9, facade: 'ribbons'},
    ],
  },
});

export const townHall = createBuilding({
  palette: {wall: 0xc04838, trim: 0xd89860, roof: 0x588c60, accent: 0x489060, arch: 'pointed'},
  volumes: {
    hall: [
      {size: [15, 10], height: 4.6, facade: 'loggia', bays: 3},
      {height: 7, facade: 'mullioned', parapet: 'battlements', roof: {type: 'patterned', height: 7}},
      {y: -1, size: 1.4, sides: 6, height: 2.4, color: 'gold', roof: {type: 'spire', height: 4, color: 'gold'}},
    ],
    chancery: [{x: -11, size: [7, 11], height: 14, facade: 'mullioned', roof: {type: 'hip', height: 6}}],
    tower: [
      {x: 10.6, z: 2.4, size: 6.2, height: 22, facade: 'mullioned', bays: 1, parapet: 'gallery'},
      {height: 3, facade: 'arches', corners: 'turrets', roof: {type: 'pavilion', height: 6}, finial: 'spike'},
    ],
  },
  features: [{type: 'clock', on: 'hall', size: 3, y: 9.6, z: 0.3}],
});
