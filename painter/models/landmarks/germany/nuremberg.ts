import {createBuilding} from '@veduta/painter/models/archetypes';

export const imperialCastle = createBuilding({
  hill: {height: 6, cover: 'rock', summitRadius: 19},
  palette: {wall: 0xc89c7c, roof: 0xb8583c, accent: 0x984030},
  volumes: {
    ramparts: [{size: [34, 13], height: 3, facade: 'rampart'}],
    palace: [{on: 'ramparts', x: -10, size: [13, 7], height: 7, facade: 'windows', roof: {type: 'gable', height: 5, dormers: 2}}],
    heathensTower: [{on: 'ramparts', x: -3, z: 2, size: 3.6, height: 13, facade: 'slits', roof: {type: 'pyramid', height: 3}}],
    sinwellTower: [
      {on: 'ramparts', x: 4, size: 4.4, sides: 16, height: 17, pattern: 'ashlar'},
      {size: 6, height: 2.2, facade: 'windows', roof: {type: 'pyramid', height: 2.6}},
      {size: 2.4, height: 1, roof: {type: 'concave', height: 4}, finial: 'spike'},
    ],
    wellHouse: [{on: 'ramparts', x: 4, z: 4.4, size: [7, 3.6], height: 4, color: 0xf0e4cc, facade: 'halfTimbered', roof: {type: 'gable', height: 2.6}}],
    stables: [{on: 'ramparts', x: 11.6, size: [8, 7], height: 4.6, facade: 'windows', roof: {type: 'gable', height: 7, dormers: 3}}],
    luginsland: [{x: 17, size: 3.8, height: 17, facade: 'slits', corners: 'turrets', roof: {type: 'pyramid', height: 5}}],
  },
});

export const frauenkirche = createBuilding({
  isSacred: true,
  palette: {wall: 0xc49c7c, roof: 0xb8583c, accent: 0x4870a8, arch: 'pointed'},
  volumes: {
    hall: [{size: [16, 17], height: 11, facade: 'lancets', bays: 3, roof: {type: 'steppedGable', height: 10, ridge: 'z'}}],
    gablePinnacles: [{x: 7.8, y: 11, z: 8.6, repeat: 'x', row: {count: 5, step: [-1.45, 1.9, 0]}, size: 0.7, height: 2.8, roof: {type: 'spire', height: 2.4, color: 'wall'}}],
    porch: [
      {against: 'hall', size: [7, 4], height: 6, parapet: 'pinnacles'},
      {size: [5, 3.6], height: 5, facade: 'lancets'},
      {size: [3.6, 2.4], height: 4.4, roof: {type: 'pyramid', height: 2, color: 'copper'}},
    ],
    turret: [{y: 14, z: 8.6, size: 2.8, sides: 8, height: 11, facade: 'belfry', rows: 3, roof: {type: 'onionDome', height: 3.6, color: 'copper'}, finial: 'cross'}],
    fountain: [
      {x: -11, z: 16, size: 6.4, sides: 8, height: 1.2, facade: 'basin'},
      {size: 3.2, height: 2.8, tiers: 3, shrink: 0.7, color: 'gold', facade: 'belfry', corners: 'pinnacles'},
      {size: 1.2, height: 5, taper: 0, color: 'gold'},
    ],
  },
  features: [
    {type: 'portal', on: 'porch', size: [4.4, 5.2]},
    {type: 'clock', on: 'porch', size: 3, y: 13.4, color: 'gold'},
  ],
});
