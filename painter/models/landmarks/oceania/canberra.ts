import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const parliamentHouse = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf2eee4, material: 'concrete'},
  volumes: {
    lawns: [{outline: listPoints([22, 0], [8, 6], [0, 6]), depth: 15, color: 'lawn'}],
    curvedWall: [{z: 10, size: [36, 7], plan: 'crescent', thickness: 1.6, height: 4.6, facade: 'grid'}],
    hall: [{size: [14, 17], height: 6.4, facade: 'grid', roof: {type: 'pyramid', height: 2.4, size: 5, color: 'glass'}}],
    verandah: [{z: 10, size: [17, 3], height: 5.4, facade: 'stilts', bays: 12}, {height: 0.8}],
    forecourt: [
      {z: 16, size: [26, 8], height: 0.2, color: 0xc87858},
      {size: 6, plan: 'round', height: 0.3, facade: 'basin'},
    ],
    mastLegs: [{repeat: 'xz', path: listPoints([7, 6, 6], [1, 18, 1], [0.8, 23, 0.8]), thickness: 0.6, color: 'steel'}],
    flagpole: [{y: 18, size: 0.7, sides: 8, height: 13, color: 'steel'}],
    flag: [{x: 3.6, y: 27, size: [6.6, 0.2], height: 3.6, color: 0x203c90}],
  },
  features: [
    {type: 'panel', on: 'flag', size: [3, 0.5], x: -1.7, y: 2.4, color: 0xd83848},
    {type: 'panel', on: 'flag', size: [0.5, 1.7], x: -1.7, y: 1.8, color: 0xd83848},
    {type: 'panel', on: 'flag', size: 0.4, x: 1.7, y: [0.5, 2.8], color: 'white'},
    {type: 'panel', on: 'flag', size: 0.4, x: [0.8, 2.6], y: 1.8, color: 'white'},
    {type: 'panel', on: 'flag', size: 0.7, x: -1.7, y: 0.5, color: 'white'},
  ],
});

export const warMemorial = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xe4cca4, roof: 0x70ac94},
  volumes: {
    cloisters: [{x: 7, z: 3, repeat: 'x', size: [5, 22], height: 6, facade: 'loggia', roof: {type: 'hip', height: 1}}],
    galleries: [{z: -9, size: [32, 9], height: 6.4, pattern: 'ashlar', roof: {type: 'hip', height: 1}}],
    hallOfMemory: [
      {z: -8, size: 11, chamfer: 1.6, height: 13, pattern: 'ashlar'},
      {size: 9.6, sides: 16, height: 2.4, facade: 'slits', roof: {type: 'dome', height: 4.6, ribs: 'roof'}},
    ],
    pylons: [
      {x: 4.4, z: 14, repeat: 'x', size: 4, height: 9, pattern: 'ashlar'},
      {size: 3, height: 1},
    ],
    pool: [{z: 5, size: [4, 13], height: 0.5, facade: 'basin'}],
  },
  features: [{type: 'tracery', on: 'hallOfMemory', size: [4, 9], y: 2}],
});

export const blackMountainTower = createBuilding({
  hill: {height: 10, cover: 'forest', summitRadius: 8},
  palette: {wall: 0xe0dcd4, accent: 0xd84840, material: 'concrete'},
  volumes: {
    tower: [
      {size: 9, plan: 'round', height: 2.4, facade: 'ribbons'},
      {size: 3.6, height: 8, taper: 0.9},
      {size: 5, height: 1.4, tiers: 3, color: 'dark', roof: {type: 'slab', height: 0.5, size: 7, color: 'wall'}},
      {size: 3, height: 2.6},
      {height: 1.4, taper: 2.8},
      {height: 2.6, facade: 'ribbons'},
      {size: 6, height: 1.4, parapet: 'gallery'},
      {size: 2.2, height: 9, taper: 0.7},
      {size: 1.2, height: 12, taper: 0.4, pattern: 'bands', finial: 'beacon'},
    ],
  },
});
