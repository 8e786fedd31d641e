import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const ruinsOfStPauls = createBuilding({
  isSacred: true,
  palette: {wall: 0xc8bca4},
  volumes: {
    terrace: [{size: [26, 8], height: 4}],
    facade: [
      {on: 'terrace', size: [23, 2.4], height: 6.4, facade: 'viaduct', bays: 3, opening: [0.4, 0.75]},
      {height: 5.6, facade: 'viaduct', bays: 3, opening: [0.34, 0.75], corners: 'pinnacles'},
      {size: [15, 2.2], height: 4.6, facade: 'niches', rows: 1, corners: 'pinnacles'},
      {size: [9, 2], height: 4, facade: 'niches', rows: 1, roof: {type: 'pediment', height: 3, ridge: 'z', color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'stairs', on: 'terrace', size: [22, 4]},
    {type: 'column', on: 'facade', size: [0.8, 5.4], x: [-10.4, -4.8, -2.8, 2.8, 4.8, 10.4], y: [0.2, 6.5]},
  ],
});

export const grandLisboa = createBuilding({
  palette: {wall: 0xe4b848, glass: 0xdcb050, trim: 0xf8e4a0, material: 'gloss'},
  volumes: {
    podium: [{part: 'geodesicDome', size: 19, height: 12, color: 'wall'}],
    lotus: [{y: 10, outline: listPoints([3.4, 0], [4, 11], [7, 19], [13, 26], [7.6, 24], [10.4, 33], [5.4, 29], [6, 39], [2.4, 35], [0, 44]), depth: 5.4, facade: 'curtainWall'}],
    stem: [{y: 10, size: [4, 7], plan: 'round', height: 36, facade: 'curtainWall', pattern: 'bands'}],
  },
});
