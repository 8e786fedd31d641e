import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const muttartConservatory = createBuilding({
  apron: 'garden',
  floodlight: 0xc0ffd8,
  palette: {wall: 0xd8d4c8, glass: 0x84bcd0, material: 'concrete'},
  volumes: {
    terrace: [{size: [36, 32], chamfer: 4, height: 1.2}],
    tallPyramids: [{x: 8.6, y: 1.2, z: -7, repeat: 'x', size: 15, height: 16, taper: 0, facade: 'curtainWall'}],
    lowPyramids: [{x: 9, y: 1.2, z: 8.6, repeat: 'x', size: 12, height: 12, taper: 0, facade: 'curtainWall'}],
    skylight: [{y: 1.2, z: 2, size: 4.4, height: 4.4, taper: 0, facade: 'curtainWall'}],
  },
});

export const legislature = createBuilding({
  apron: 'garden',
  palette: {wall: 0xdcc498, roof: 0xc8a878},
  volumes: {
    hall: [
      {size: [38, 10], height: 3, pattern: 'rusticated', facade: 'windows'},
      {height: 7, facade: 'pilasters', parapet: 'balustrade'},
    ],
    center: [
      {size: [12, 13], height: 12, corners: 'cupolas'},
      {size: 9.4, sides: 8, height: 6.4, facade: 'pairedColumns'},
      {size: 8.4, sides: 16, height: 1.4, roof: {type: 'pointedDome', height: 6, ribs: 'trim'}, finial: 'lantern'},
    ],
    pool: [{z: 18, size: [16, 7], height: 0.4, facade: 'basin'}],
  },
  features: [
    {type: 'portico', on: 'center', size: [11.6, 7], y: 3},
    {type: 'stairs', on: 'center', size: [11, 3], z: 3},
  ],
});

export const walterdaleBridge = createBridge({
  palette: {wall: 0xd0ccc4, accent: 0xf8f8f4},
  structure: {type: 'arch', height: 17, coverage: 0.94},
});
