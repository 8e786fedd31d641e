import {createBuilding} from '@veduta/painter/models/archetypes';

export const karlskirche = createBuilding({
  isSacred: true,
  palette: {wall: 0xf0e6d0, roof: 0x68b49c, accent: 0xd0c4a8},
  volumes: {
    front: [{z: 4, size: [28, 5], height: 9, facade: 'pilasters', parapet: 'balustrade'}],
    rotunda: [
      {z: -4, size: 15, height: 13, facade: 'arches'},
      {size: 13, sides: 16, height: 8, facade: 'pairedColumns', bays: 8, roof: {type: 'dome', height: 9.4, ribs: 'roof', dormers: 1}, finial: 'lantern'},
    ],
    columns: [
      {x: 8.4, z: 8.4, repeat: 'x', size: 3.6, height: 3},
      {size: 2.8, plan: 'round', height: 19, pattern: 'spiral', stripeCount: 6, parapet: 'gallery'},
      {size: 2, sides: 8, height: 2.8, facade: 'belfry', roof: {type: 'bellDome', height: 1.8, color: 'gold'}},
    ],
    pavilions: [
      {x: 14.6, z: 4.6, repeat: 'x', size: 6, height: 6.4, facade: 'gate'},
      {size: 5.6, height: 5.4, facade: 'belfry', bays: 1, roof: {type: 'bellDome', height: 4}, finial: 'ball'},
    ],
    pool: [{z: 15.4, size: [22, 8], plan: 'round', height: 0.6, facade: 'basin'}],
  },
  features: [{type: 'portico', on: 'front', size: [10, 7.4], y: 1.2, columns: 6}],
});
