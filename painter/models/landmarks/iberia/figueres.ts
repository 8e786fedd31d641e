import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

const EGG = listPoints([0, 0], [1, 0.5], [1.2, 1.4], [0.8, 2.6], [0, 3.2]);

export const daliMuseum = createBuilding({
  palette: {wall: 0xc04c48, trim: 0xf0dca8, accent: 0xe8b860, material: 'plaster'},
  volumes: {
    museum: [{size: [28, 18], height: 10, pattern: 'speckle'}],
    tower: [{x: 13, z: 8, size: 8, plan: 'round', height: 15, pattern: 'speckle'}],
    towerEggs: [{on: 'tower', z: 3, repeat: 6, profile: EGG, isSmooth: true, color: 'trim'}],
    eggs: [{on: 'museum', x: -12.6, z: 8, row: {count: 6, step: [3.8, 0, 0]}, profile: EGG, isSmooth: true, color: 'trim'}],
    dome: [
      {on: 'museum', x: -3, z: -2, size: 11, height: 3, color: 'trim'},
      {part: 'geodesicDome', size: 11, height: 8.4, color: 'glass'},
    ],
    cypresses: [{x: -12, z: 11, row: {count: 5, step: [4.4, 0, 0]}, part: 'cypress', height: 7}],
  },
});
