import {createBridge, createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const cerroDeLaSilla = createMountain({
  cover: 'forest',
  rock: 0x989880,
  treeLine: 19,
  masses: [
    {skyline: listPoints([-43, 0], [-30, 12], [-19, 26], [-14, 37], [-11, 36], [-7, 28], [-1, 27], [4, 31], [7, 38], [10, 33], [13, 35], [17, 27], [30, 12], [43, 0]), depth: 36},
  ],
});

export const faroDelComercio = createBuilding({
  isSacred: true,
  palette: {wall: 0xf0dcb0, accent: 0xe85c30, roof: 0xd8c8a8},
  volumes: {
    beacon: [{x: -12, z: 8, size: [8, 1.8], height: 46, color: 'accent', hasCornice: false, finial: 'beacon'}],
    cathedral: [{x: 5, size: [12, 20], height: 10, roof: {type: 'dutchGable', height: 3.4, ridge: 'z'}}],
    bellTower: [
      {x: 13, z: 8, size: 4.6, height: 10},
      {size: 4.2, height: 3.8, tiers: 3, shrink: 0.8, facade: 'belfry', bays: 1},
      {size: 2, sides: 8, height: 0.6, roof: {type: 'dome', height: 1.4}, finial: 'cross'},
    ],
  },
  features: [{type: 'frontispiece', on: 'cathedral', size: [7, 10]}],
});

export const puenteDeLaUnidad = createBridge({
  palette: {wall: 0xdcd8d0, accent: 0xf8f8f4},
  structure: {type: 'cableStayed', height: 30, at: [-0.24], pylon: 'single', lean: 28, isHarp: true, isOneSided: true},
});
