import {createBuilding} from '@veduta/painter/models/archetypes';

export const zizkovTower = createBuilding({
  palette: {wall: 0xd0d4d8, accent: 0xd04840, material: 'metal'},
  volumes: {
    tubes: [{z: -3, repeat: 3, size: 2.8, plan: 'round', height: 42}],
    lowerPods: [{y: 19, z: -5, repeat: 3, size: [5, 7], plan: 'rounded', height: 4.4, facade: 'ribbons', rows: 1}],
    upperPods: [{y: 29, z: -5, repeat: 3, size: [5, 7], plan: 'rounded', height: 4, facade: 'ribbons', rows: 1}],
    transmitterDeck: [{y: 37, size: 9.4, sides: 6, height: 4}],
    antenna: [
      {y: 42, z: -3, size: 2.8, plan: 'round', height: 7},
      {size: 1.5, height: 12, color: 'white'},
      {size: 1, height: 6, pattern: 'bands', finial: 'beacon'},
    ],
  },
});
