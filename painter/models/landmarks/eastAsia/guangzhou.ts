import {createBuilding} from '@veduta/painter/models/archetypes';

export const cantonTower = createBuilding({
  floodlight: 0xe090ff,
  apron: 'round',
  palette: {wall: 0xf0f2f4, material: 'metal'},
  volumes: {
    core: [
      {size: 9, plan: 'round', height: 36, taper: 0.3, facade: 'curtainWall', pattern: 'bands'},
      {height: 20, taper: 2.4, facade: 'curtainWall', pattern: 'bands'},
      {size: 8.6, height: 1.6, slope: 2.4},
      {size: 1.4, height: 18, taper: 0.2, finial: 'beacon'},
    ],
    columns: [
      {
        repeat: 18,
        path: [
          [6.6, 0, 0],
          [-2.3, 57, 3.6],
        ],
        thickness: 0.42,
      },
    ],
  },
});

export const sunYatSenHall = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8d4a8, trim: 0xb04838, roof: 0x3864b0, material: 'wood'},
  volumes: {
    hall: [
      {size: 18, sides: 8, height: 11},
      {height: 3, facade: 'timber', roof: {type: 'curvedHip', height: 8}, finial: 'ball'},
    ],
    porches: [
      {z: 10, repeat: 4, size: [16, 6], height: 5.4, facade: 'timber', roof: {type: 'curvedHip', height: 1.4}},
      {size: [12, 4.6], height: 1.2, roof: {type: 'curved', height: 3}},
    ],
  },
});
