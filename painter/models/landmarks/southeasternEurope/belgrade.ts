import {createBuilding} from '@veduta/painter/models/archetypes';

export const stSavaChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xf8f6f0, roof: 0x58a088},
  volumes: {
    crossing: [
      {size: 15, height: 16},
      {size: 13.4, sides: 20, height: 4, facade: 'arches', roof: {type: 'dome', height: 6.6}, finial: 'cross'},
    ],
    arms: [{z: 7, repeat: 4, size: [10, 4], height: 12, roof: {type: 'barrel', height: 4, ridge: 'z'}}],
    apses: [{z: 9, repeat: 4, size: 9, sides: 12, height: 9.6, facade: 'arches', rows: 2, roof: {type: 'dome', height: 4}}],
    towers: [
      {x: 8, z: 8, repeat: 'xz', size: 4.6, height: 13, facade: 'slits'},
      {size: 4.2, sides: 8, height: 3, facade: 'belfry', roof: {type: 'dome', height: 2.2}, finial: 'cross'},
    ],
  },
});

export const genexTower = createBuilding({
  palette: {wall: 0xc0b8a8, material: 'concrete'},
  volumes: {
    slabs: [{x: 7.4, repeat: 'x', size: [7, 8], height: 35, facade: 'grid'}],
    stairTowers: [{x: 3.8, repeat: 'x', size: [3, 9], plan: 'rounded', height: 41}],
    skybridge: [
      {y: 34, size: [7, 5], height: 4.4, facade: 'oculi'},
      {size: 3, plan: 'round', height: 4},
      {size: 8, height: 4, facade: 'ribbons'},
      {size: 3, height: 1.6, finial: 'mast'},
    ],
  },
});
