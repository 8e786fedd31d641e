import {createBuilding} from '@veduta/painter/models/archetypes';

export const terminalTower = createBuilding({
  palette: {wall: 0xe0d4bc, roof: 0xb8b098},
  volumes: {
    wings: [{size: [28, 11], height: 15, facade: 'windows'}],
    tower: [
      {z: 2, size: 11, height: 38, facade: 'piers'},
      {height: 4, facade: 'pilasters', corners: 'urns'},
      {size: 8, chamfer: 1.4, height: 5, facade: 'windows', corners: 'pinnacles'},
      {size: 6, sides: 12, height: 5, facade: 'colonnade'},
      {size: 4, height: 4, facade: 'colonnade'},
      {size: 2.6, height: 2, roof: {type: 'spire', height: 4.4}, flag: 'US'},
    ],
    portico: [{z: 7.4, size: [17, 2.4], height: 7, facade: 'arches', bays: 5}],
  },
});

export const rockHall = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf4f4f0, glass: 0x6ca0c8, material: 'metal'},
  volumes: {
    glassTent: [{z: 4, size: [26, 15], height: 18, taper: 0.02, shift: [0, -6], facade: 'curtainWall'}],
    tower: [{z: -5, size: 7, height: 21}],
    theater: [{x: 12, y: 7, z: -4, size: [16, 8], height: 5.4, taper: [1.06, 1.2]}],
    drum: [
      {x: -15, z: -3, size: 2.4, plan: 'round', height: 6},
      {size: 10, height: 5.4},
    ],
    link: [{x: -7, y: 7, z: -4, size: [9, 3], height: 3}],
  },
});
