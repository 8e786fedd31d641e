import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const badshahiMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xc87054, trim: 0xf0dcc8, accent: 0xf0dcc8, roof: 0xfaf6ee, arch: 'pointed'},
  volumes: {
    court: [{size: [40, 28], height: 1}],
    hall: [{y: 1, z: -7, size: [28, 9], height: 7, facade: 'loggia', bays: 11, corners: 'chhatris'}],
    portal: [{y: 1, z: -2.6, size: [8.6, 2], height: 10.4}],
    mainDome: [{on: 'hall', size: 7.4, plan: 'round', height: 3, color: 'roof', roof: {type: 'bulbousDome', height: 8}, finial: 'spike'}],
    sideDomes: [{on: 'hall', x: 9, repeat: 'x', size: 5.6, plan: 'round', height: 1.8, color: 'roof', roof: {type: 'bulbousDome', height: 6}, finial: 'spike'}],
    minarets: [
      {x: 18.4, z: 12.4, repeat: 'xz', size: 2.6, sides: 8, height: 7, tiers: 3, shrink: 0.9},
      {height: 2, facade: 'belfry', roof: {type: 'bulbousDome', height: 2.4}},
    ],
  },
  features: [{type: 'iwan', on: 'portal', size: [7.6, 10]}],
});

export const minarEPakistan = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf0e8d8, material: 'concrete'},
  volumes: {
    platform: [{size: 26, plan: 'star', sides: 5, height: 1.4}],
    petals: [{x: 3, y: 1.4, repeat: 10, outline: listPoints([-0.4, 0], [1.6, 0], [3.6, 3], [4.6, 7.4], [2, 4.4]), depth: 2.4}],
    tower: [
      {y: 1.4, size: 7, sides: 10, height: 13, taper: 0.6, bulge: -0.1, facade: 'belfry', parapet: 'gallery'},
      {height: 21, taper: 0.5, facade: 'slits', parapet: 'gallery'},
      {height: 2.6, facade: 'belfry', roof: {type: 'bulbousDome', height: 2.4, color: 'steel'}, finial: 'spike'},
    ],
  },
});
