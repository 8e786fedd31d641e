import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const pingAnFinanceCenter = createBuilding({
  palette: {wall: 0xd8dce0, glass: 0x88a8c4, material: 'metal'},
  volumes: {
    podium: [{x: 4, size: [22, 14], height: 4, facade: 'ribbons'}],
    tower: [
      {size: 12.4, chamfer: 2, height: 10, taper: 0.86, facade: 'diagrid', rows: 1},
      {height: 48, taper: 0.88, facade: 'fins'},
      {height: 8, taper: 0.7, facade: 'diagrid', rows: 1},
      {height: 8, taper: 0.04, facade: 'curtainWall', finial: 'beacon'},
    ],
  },
});

export const civicCenter = createBuilding({
  palette: {wall: 0xdce0e4, roof: 0x5898d0, material: 'metal'},
  volumes: {
    wings: [{x: 14, repeat: 'x', size: [12, 10], height: 6.4, facade: 'ribbons'}],
    roof: [{y: 6.4, outline: listPoints([0, 3.6], [6, 2.8], [13, 0], [18, 0], [22, 1.4], [22, 2], [18, 1], [13, 1.2], [6, 4], [0, 4.8]), depth: 15, color: 'roof'}],
    roundTower: [{x: -4.6, size: 6, plan: 'round', height: 16, color: 0xf4c830}],
    squareTower: [{x: 4.6, size: 5.6, height: 16, color: 0xd83c30}],
  },
});
