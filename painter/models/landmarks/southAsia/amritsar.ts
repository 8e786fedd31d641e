import {createBuilding} from '@veduta/painter/models/archetypes';

export const goldenTemple = createBuilding({
  isSacred: true,
  palette: {wall: 0xecbc40, trim: 0xf8d468, roof: 0xf0c040, arch: 'ogee'},
  volumes: {
    pool: [{size: [34, 32], height: 0.8, facade: 'basin', color: 'white', hasCornice: false}],
    causeway: [{z: 10, size: [3.4, 12], height: 1.2, color: 'white', hasCornice: false}],
    sanctum: [
      {z: -3, size: 18, height: 1.3, color: 'white', hasCornice: false},
      {size: 14, height: 4.4, color: 'white', facade: 'arches', bays: 5},
      {height: 5.4, facade: 'arches', bays: 5, pattern: 'panels', parapet: 'gallery'},
      {size: 6.4, height: 3, facade: 'arches', roof: {type: 'bulbousDome', height: 6, sides: 16, ribs: 'trim'}, finial: 'spike'},
    ],
    chhatris: [
      {
        x: -5.8,
        y: 11.1,
        z: -8.8,
        repeat: 'x',
        row: {count: 2, step: [0, 0, 11.6]},
        size: 2.6,
        height: 3.4,
        facade: 'belfry',
        bays: 1,
        roof: {type: 'bulbousDome', height: 2.8, sides: 12},
        finial: 'spike',
      },
    ],
  },
});
