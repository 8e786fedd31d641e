import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcd4bc, roof: 0x687080, arch: 'pointed'},
  volumes: {
    aisles: [{size: [18, 25], height: 7, facade: 'lancets', parapet: 'gables'}],
    nave: [{z: 2.4, size: [7, 30], height: 14, facade: 'arches', rows: 2, bays: 1, roof: {type: 'gable', height: 5.6}}],
    lantern: [{y: 16, z: -5, size: 5, sides: 8, height: 5.4, color: 'roof', facade: 'arches', roof: {type: 'onionDome', height: 5.4}}],
    towers: [{against: 'aisles', x: 6, repeat: 'x', size: 5.6, height: 22, facade: 'lancets', rows: 3, bays: 2, corners: 'pinnacles'}],
    northSpire: [
      {x: -6, y: 22, z: 15.3, size: 5, height: 7, facade: 'lancets', bays: 2, corners: 'pinnacles'},
      {size: 4.4, sides: 8, height: 8, facade: 'belfry', corners: 'pinnacles'},
      {size: 3, height: 4, tiers: 2, shrink: 0.65, facade: 'belfry', corners: 'pinnacles'},
      {size: 1.4, height: 4, taper: 0.1, finial: 'cross'},
    ],
    southCap: [{x: 6, y: 22, z: 15.3, size: 3.6, sides: 8, height: 1.6, roof: {type: 'concave', height: 5}}],
  },
  features: [
    {type: 'portal', on: 'nave', size: [4.6, 6.6], z: 0.3},
    {type: 'clock', on: 'northSpire', size: 3.2, y: 10, z: 0.4, color: 'gold'},
  ],
});

export const centralStation = createBuilding({
  palette: {wall: 0xd4c4a4, roof: 0x74848c, accent: 0xa84038},
  volumes: {
    trainShed: [{z: -11, size: [19, 16], height: 6, color: 'accent', facade: 'arches', roof: {type: 'barrel', height: 9, ridge: 'z', color: 0x98b8c4}}],
    hall: [{z: 4, size: [26, 14], height: 11, facade: 'pilasters', rows: 2, parapet: 'balustrade'}],
    dome: [
      {on: 'hall', size: 12, height: 7, corners: 'cupolas', roof: {type: 'dome', height: 7.4, ribs: 'gold'}},
      {size: 3, sides: 8, height: 3.6, facade: 'belfry', roof: {type: 'helm', height: 4}, finial: 'spike'},
    ],
    turrets: [{on: 'hall', x: 10.4, z: 5, repeat: 'x', size: 4, height: 5, facade: 'belfry', bays: 1, roof: {type: 'bellDome', height: 3.4}, finial: 'spike'}],
  },
  features: [{type: 'tracery', on: 'dome', size: [8, 7], faces: 'all'}],
});

export const mas = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xb85844, accent: 0x904034, glass: 0x98c4d0, material: 'concrete'},
  volumes: {
    galleries: [
      {size: 15, height: 29, facade: 'curtainWall'},
      {size: 16.4, height: 2, pattern: 'speckle'},
    ],
    floors: [{y: 4.4, row: {count: 4, step: [0, 6.2, 0]}, size: 16.4, height: 2.8, pattern: 'speckle'}],
    leftBoxes: [{x: -3.2, y: 7.2, row: {count: 2, step: [0, 12.4, 0]}, size: [10, 16.4], height: 3.4, pattern: 'speckle'}],
    rightBoxes: [{x: 3.2, y: 1, z: 3.2, row: {count: 3, step: [0, 12.4, 0]}, size: 10, height: 3.4, pattern: 'speckle'}],
  },
});
