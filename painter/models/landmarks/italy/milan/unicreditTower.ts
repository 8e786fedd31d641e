import {createBuilding} from '@veduta/painter/models/archetypes';

export const unicreditTower = createBuilding({
  floodlight: 0,
  palette: {wall: 0xd4dce0, glass: 0x78acd0, accent: 0x98a8b4, material: 'metal'},
  volumes: {
    tower: [{z: -4, size: [19, 11], plan: 'crescent', height: 44, facade: 'curtainWall', pattern: 'bands'}],
    spire: [
      {x: -7.6, z: -1, size: 4, plan: 'round', height: 46, facade: 'curtainWall'},
      {height: 12, taper: 0.4, pattern: 'spiral'},
      {size: 1.2, height: 12, taper: 0.2, finial: 'beacon'},
    ],
    middleTower: [{x: 12, z: 7, yaw: -70, size: [12, 7], plan: 'crescent', height: 24, facade: 'curtainWall', pattern: 'bands'}],
    lowTower: [{x: -10, z: 9, yaw: 70, size: [11, 7], plan: 'crescent', height: 14, facade: 'curtainWall', pattern: 'bands'}],
    pool: [{z: 7, size: 10, plan: 'round', height: 0.4, facade: 'basin'}],
  },
});
