import {createBuilding} from '@veduta/painter/models/archetypes';

export const empireStatePlaza = createBuilding({
  palette: {wall: 0xe8e4dc, material: 'concrete'},
  volumes: {
    plaza: [{size: [40, 26], height: 1.2}],
    egg: [
      {x: 8, y: 1.2, z: 5, size: [6, 5], plan: 'round', height: 3.6, taper: 0.9},
      {size: [6, 5], plan: 'round', height: 3, taper: [2.7, 2.4], bulge: 0.16, color: 0xd0c4b0},
      {height: 4, taper: 1.22, bulge: 0.04, slope: 3, color: 0xd0c4b0},
    ],
    corningTower: [{x: -14, y: 1.2, z: 3, size: [7, 12], chamfer: 1.8, height: 44, facade: 'fins'}],
    agencyBuildings: [{x: -5, y: 1.2, z: -10, row: {count: 4, step: [7.2, 0, 0]}, size: [4.6, 4], height: 24, facade: 'fins'}],
    pool: [{x: 4, y: 1.2, z: -4.4, size: [26, 4], height: 0.3, facade: 'basin'}],
  },
});

export const stateCapitol = createBuilding({
  palette: {wall: 0xdcd8d0, roof: 0x78808c, accent: 0xc85840},
  volumes: {
    hall: [{size: [30, 18], height: 12, facade: 'arches', rows: 3, roof: {type: 'hip', height: 4.6, dormers: 1}}],
    cornerTowers: [{x: 14, z: 8, repeat: 'xz', size: 7, height: 15, facade: 'arches', rows: 4, roof: {type: 'pyramid', height: 6.4, color: 'accent'}, finial: 'spike'}],
    center: [{z: 8.6, size: [9, 4], height: 14, facade: 'arches', rows: 3, corners: 'turrets', roof: {type: 'pavilion', height: 5, dormers: 1}}],
  },
  features: [{type: 'stairs', on: 'center', size: [9, 4.4]}],
});
