import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const marcoZero = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf0dcb0, roof: 0x8c989c, accent: 0xd07050},
  volumes: {
    square: [
      {z: 4, size: 20, plan: 'round', height: 0.3, color: 0xe0d0b8},
      {size: 16, plan: 'star', sides: 8, height: 0.1, color: 'accent', hasCornice: false},
      {size: 5, plan: 'round', height: 0.1, color: 0x4880c0, hasCornice: false},
    ],
    palaces: [
      {x: -11, z: -10, row: {count: 2, step: [14, 0, 0]}, size: [12, 8], chamfer: 1.6, height: 10, facade: 'pedimented', parapet: 'urns'},
      {z: 2, size: 4.4, sides: 8, height: 1.4, roof: {type: 'bellDome', height: 3.4}},
    ],
    crystalColumn: [
      {x: 15, z: 9, size: 4.4, height: 2.4, color: 'accent'},
      {profile: listPoints([1.6, 0], [1.2, 12], [2, 13], [1, 14], [2.2, 17], [1.4, 20], [0.5, 22], [1, 23.4], [0, 26]), color: 0x78a088},
    ],
  },
});
