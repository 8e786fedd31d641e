import {createBuilding, createModeledBridge} from '@veduta/painter/models/archetypes';

export const papalPalace = createBuilding({
  isSacred: true,
  palette: {wall: 0xe0cca4, roof: 0xc08460, arch: 'pointed'},
  volumes: {
    newPalace: [{x: 7, size: [22, 18], thickness: 5, height: 12, facade: 'blindArches', bays: 6, pattern: 'ashlar', parapet: 'battlements'}],
    oldPalace: [{x: -8, z: -3, size: [10, 12], height: 11, facade: 'blindArches', bays: 3, parapet: 'battlements'}],
    towers: [{x: -12, z: 1, row: {count: 2, step: [24, 0, -8]}, size: 6, height: 20, facade: 'slits', pattern: 'ashlar', parapet: 'machicolations'}],
    turrets: [{x: 3.4, y: 6, z: 9.4, row: {count: 2, step: [5, 0, 0]}, size: 1.9, sides: 8, height: 8, roof: {type: 'spire', height: 5.6, color: 'wall'}}],
    cathedral: [
      {x: -19, z: 2, size: 5.4, height: 18, facade: 'belfry', rows: 3, bays: 2},
      {size: 3, sides: 8, height: 2.6},
      {statue: 'figure', height: 6, color: 'gold'},
    ],
  },
  features: [{type: 'portal', on: 'newPalace', size: [3, 5], x: -1.1}],
});

export const saintBenezetBridge = createModeledBridge({
  site: 'span',
  length: [44, 50],
  deck: {height: 4, width: 3.8},
  isFootbridge: true,
  isHumped: true,
  palette: {wall: 0xe4d0a8, roof: 0xc09878},
  volumes: {
    arches: [{x: -5.6, y: -3, size: [36, 3.8], height: 8.4, facade: 'viaduct', bays: 4, opening: [0.78, 0.86], parapet: 'balustrade'}],
    cutwaters: [{x: -14.6, y: -3, row: {count: 4, step: [9, 0, 0]}, size: [2, 7], sides: 6, height: 4.4, pattern: 'ashlar', roof: {type: 'pyramid', height: 1.2, color: 'wall'}}],
    chapel: [
      {x: -5.6, y: -3, z: 3.2, size: 4.8, height: 8.4, pattern: 'ashlar'},
      {height: 6, facade: 'arches', bays: 1, roof: {type: 'gable', height: 1.6, ridge: 'z'}},
      {y: -0.8, z: 1.6, size: [2.2, 0.6], height: 2.6, facade: 'viaduct', bays: 1, roof: {type: 'gable', height: 0.8, ridge: 'z'}},
    ],
    gatehouse: [{x: -26, size: [6, 7], height: 10, facade: 'slits', pattern: 'ashlar', parapet: 'machicolations'}],
    philippeLeBelTower: [
      {x: 26.4, size: 6, height: 8.6, facade: 'slits', pattern: 'ashlar', parapet: 'machicolations'},
      {x: 1.4, size: 2.2, height: 2, parapet: 'battlements'},
    ],
  },
});
