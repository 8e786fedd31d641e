import {createBuilding} from '@veduta/painter/models/archetypes';

export const registan = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcbc8c, trim: 0x88ccd4, accent: 0x3070b8, roof: 0x30b4cc, arch: 'pointed', material: 'concrete'},
  volumes: {
    tilyaKori: [{z: -12, size: [26, 5], height: 6.4, facade: 'loggia', rows: 2}],
    middlePortal: [{z: -10.6, size: [9, 4], height: 13, pattern: 'speckle'}],
    mosqueDome: [{x: -9, y: 6, z: -12, size: 5.6, plan: 'round', height: 5, pattern: 'bands', roof: {type: 'pointedDome', height: 5}}],
    ulughBeg: [{x: -15, z: 2, yaw: 62, size: [12, 5], height: 15, pattern: 'speckle'}],
    sherDor: [{x: 15, z: 2, yaw: -62, size: [12, 5], height: 15, pattern: 'speckle'}],
    ribbedDomes: [{x: 16, z: -5.4, row: {count: 2, step: [5, 0, 10]}, size: 4, sides: 16, height: 10, pattern: 'bands', roof: {type: 'bulbousDome', height: 4.6, ribs: 'accent'}}],
    minarets: [
      {x: 9.6, z: -4.6, repeat: 'x', row: {count: 2, step: [7.6, 0, 15]}, size: 2.4, plan: 'round', height: 16, taper: 0.75, pattern: 'checker', stripeCount: 12},
      {height: 1, taper: 1.4},
    ],
  },
  features: [
    {type: 'iwan', on: 'middlePortal', size: [8.4, 12.4]},
    {type: 'iwan', on: 'ulughBeg', size: [11, 14.4]},
    {type: 'iwan', on: 'sherDor', size: [11, 14.4]},
  ],
});

export const gurEAmir = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcbc8c, accent: 0x3070b8, roof: 0x38a8cc, arch: 'pointed'},
  volumes: {
    wings: [{z: 3, size: [26, 7], height: 7, facade: 'blindArches'}],
    tomb: [
      {size: 14, sides: 8, height: 10, pattern: 'speckle'},
      {size: 10, sides: 24, height: 6, pattern: 'bands', roof: {type: 'bulbousDome', height: 10, ribs: 'roof'}},
    ],
    minarets: [
      {x: 13, z: 5, repeat: 'x', size: 2.4, plan: 'round', height: 19, taper: 0.8, pattern: 'spiral'},
      {height: 1.2, taper: 1.5},
    ],
  },
  features: [{type: 'iwan', on: 'wings', size: [9, 11], z: 0.8}],
});
