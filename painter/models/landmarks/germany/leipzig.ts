import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const battleOfTheNationsMonument = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xac9880, trim: 0xbca890},
  volumes: {
    monument: [
      {size: [28, 22], height: 5, taper: 0.88, facade: 'rampart'},
      {size: 18, height: 4, taper: 0.82, facade: 'steps', rows: 4},
      {size: 14, chamfer: 1.4, height: 13, taper: 0.88, pattern: 'ashlar'},
      {size: 10.4, sides: 12, height: 6.4, pattern: 'ashlar'},
      {size: 11, height: 4, taper: 0.6, bulge: 0.1, pattern: 'ashlar'},
      {size: 5.4, sides: 4, height: 1.8},
    ],
    guardians: [{y: 22, z: 5.5, repeat: 12, statue: 'figure', height: 6, color: 'trim'}],
    pool: [{z: 17, size: [17, 10], height: 0.5, facade: 'basin'}],
  },
  features: [
    {type: 'portal', on: 'monument', size: [6, 9], y: 10, faces: 'all'},
    {type: 'statue', on: 'monument', size: [2.6, 6.4]},
  ],
});

export const cityHochhaus = createBuilding({
  palette: {wall: 0xc4c8cc, glass: 0x6894b8, material: 'concrete', arch: 'pointed'},
  volumes: {
    tower: [
      {x: -8, plan: listPoints([-7, 4], [0, 2.8], [7, 4], [7.6, 2.4], [3, -2], [1, -7], [-1, -7], [-3, -2], [-7.6, 2.4]), height: 40, facade: 'grid'},
      {height: 5.4, slope: 10},
    ],
    paulinum: [{x: 8, z: 4, outline: listPoints([5, 0], [5, 9], [0, 19]), depth: 13, facade: 'curtainWall'}],
    augusteum: [{z: 5.6, size: [8, 8], height: 9, facade: 'fins'}],
  },
  features: [
    {type: 'tracery', on: 'paulinum', size: [3.4, 8], y: 2},
    {type: 'rose', on: 'paulinum', size: 3, y: 12.4},
  ],
});
