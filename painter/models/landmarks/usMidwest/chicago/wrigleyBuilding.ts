import {createBuilding} from '@veduta/painter/models/archetypes';

export const wrigleyBuilding = createBuilding({
  palette: {wall: 0xf6f2e6, roof: 0xd8d4c8},
  volumes: {
    southBlock: [{x: -7, size: [16, 11], chamfer: 1.5, height: 22, facade: 'piers', parapet: 'urns'}],
    clockTower: [
      {on: 'southBlock', z: 1.5, size: 6.6, height: 9, facade: 'piers'},
      {height: 5.6, facade: 'clocks', corners: 'urns'},
      {size: 4.8, sides: 12, height: 4, facade: 'colonnade'},
      {size: 2.8, sides: 8, height: 3, facade: 'belfry', roof: {type: 'concave', height: 3, color: 'wall'}, finial: 'spike'},
    ],
    northBlock: [{x: 11, size: [13, 12], height: 24, facade: 'piers', parapet: 'urns'}],
    skyBridges: [{x: 2.8, y: 5, row: {count: 2, step: [0, 11, 0]}, size: [5, 3], height: 2, facade: 'windows'}],
  },
  features: [{type: 'portal', on: 'southBlock', size: [4, 6]}],
});
