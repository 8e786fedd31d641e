import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const ussAlabama = createBuilding({
  site: 'offshore',
  palette: {wall: 0xa8b0bc, accent: 0x68748c, material: 'metal'},
  volumes: {
    hull: [
      {size: [40, 8], plan: 'lens', height: 3.2, taper: 1.06},
      {height: 0.2, color: 0xd0b080},
    ],
    superstructure: [
      {y: 3.4, size: [13, 5], chamfer: 1.4, height: 2.6, facade: 'slits'},
      {size: [9, 3.8], height: 2, facade: 'ribbons'},
      {x: 2, size: 3, sides: 8, height: 6, taper: 0.8, facade: 'ribbons', parapet: 'gallery'},
      {size: 1.4, height: 2, finial: 'mast'},
    ],
    funnel: [
      {x: -2, y: 8, size: [2.8, 2.2], plan: 'round', height: 4},
      {height: 0.6, color: 'dark'},
    ],
    turrets: [{x: 13, y: 3.4, repeat: 'x', size: [3.6, 3.2], chamfer: 0.7, height: 1.5, color: 'accent'}],
    upperTurrets: [
      {x: 8.6, y: 3.4, repeat: 'x', size: 3, plan: 'round', height: 1.6},
      {size: [3.6, 3.2], sides: 4, height: 1.5, color: 'accent'},
    ],
    guns: [{z: -0.9, repeat: 'x', row: {count: 3, step: [0, 0, 0.9]}, path: listPoints([14, 4.2, 0], [18.6, 5.2, 0]), thickness: 0.4}],
    upperGuns: [{z: -0.9, repeat: 'x', row: {count: 3, step: [0, 0, 0.9]}, path: listPoints([10, 5.8, 0], [14.6, 7, 0]), thickness: 0.4}],
  },
});

export const battleHouseTower = createBuilding({
  palette: {wall: 0xe8ecec, glass: 0x78a8c8, material: 'metal'},
  volumes: {
    tower: [
      {size: [14, 12], chamfer: 1.6, height: 36, facade: 'piers'},
      {size: [11.4, 10], height: 6, facade: 'curtainWall'},
      {size: [8.4, 7.6], height: 4, facade: 'curtainWall'},
      {size: 7, sides: 4, height: 8, taper: 0.2, facade: 'lattice', rows: 3},
      {size: 0.9, height: 9, taper: 0.1},
    ],
  },
});
