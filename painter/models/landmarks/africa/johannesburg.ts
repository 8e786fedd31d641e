import {createBuilding, createStadium, listPoints} from '@veduta/painter/models/archetypes';

export const hillbrowTower = createBuilding({
  palette: {wall: 0xd8d4c8, accent: 0x3888d0, material: 'concrete'},
  volumes: {
    tower: [
      {size: [14, 10], height: 4, facade: 'grid'},
      {size: 4.4, plan: 'round', height: 36},
      {size: 6.4, height: 6, facade: 'balconies'},
      {size: 8, height: 7, facade: 'ribbons'},
      {height: 2, color: 'accent'},
      {size: 3.4, height: 4},
      {size: 1, height: 8, taper: 0.4, finial: 'beacon'},
    ],
  },
});

export const orlandoTowers = createBuilding({
  palette: {wall: 0xf4c838, accent: 0x38a070, material: 'concrete'},
  volumes: {
    muralTower: [{x: 9, profile: listPoints([7.6, 0], [6, 7], [4.8, 14], [4.4, 20], [4.9, 26]), isSmooth: true, pattern: 'checker'}],
    blueTower: [{x: -9, profile: listPoints([7.6, 0], [6, 7], [4.8, 14], [4.4, 20], [4.9, 26]), isSmooth: true, color: 0x3888d0, pattern: 'bands'}],
    bungeeBridge: [{y: 25, size: [10, 1.2], height: 1.2, facade: 'lattice', color: 'steel'}],
    rims: [{x: 9, y: 25.4, repeat: 'x', size: 10.2, plan: 'round', thickness: 0.6, height: 1, color: 'granite'}],
    feet: [{x: 9, repeat: 'x', size: 15.6, sides: 20, height: 2.4, taper: 0.94, facade: 'loggia', color: 'granite'}],
    lift: [{x: -9, z: 7, size: 1.2, height: 26, shift: [0, -1.8], facade: 'lattice', color: 'steel'}],
  },
});

export const soccerCity = createStadium({
  palette: {wall: 0xc07048, accent: 0xe89040, trim: 0x8c5038, roof: 0xe8dcc4, material: 'concrete'},
  bowl: {size: [36, 31], plan: 'round', height: 10, bulge: 0.12, facade: 'slits', pattern: 'mosaic'},
  field: 'soccer',
  canopy: 'ring',
});
