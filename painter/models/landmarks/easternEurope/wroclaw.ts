import {createBuilding} from '@veduta/painter/models/archetypes';

export const townHall = createBuilding({
  palette: {wall: 0xe0c098, roof: 0xc05c40, accent: 0x5c9070, arch: 'pointed'},
  volumes: {
    hall: [
      {size: [11, 22], height: 11},
      {height: 0.4, color: 0xc07050, corners: 'pinnacles', roof: {type: 'steppedGable', height: 11, ridge: 'z'}},
    ],
    aisles: [{x: 8, z: -0.4, repeat: 'x', size: [5.4, 21], height: 9, facade: 'mullioned', roof: {type: 'gable', height: 5, ridge: 'z'}}],
    oriels: [{x: 10.6, z: -9, row: {count: 3, step: [0, 0, 9.4]}, size: 3, height: 11, facade: 'mullioned', roof: {type: 'spire', height: 7, color: 'copper'}}],
    tower: [
      {x: -3, z: -10, size: 5.4, height: 21},
      {sides: 8, height: 5, facade: 'belfry', color: 0xc07050, roof: {type: 'helm', height: 11, color: 'copper'}, finial: 'spike'},
    ],
  },
  features: [
    {type: 'clock', on: 'hall', size: 4.4, y: 8.6, color: 'gold'},
    {type: 'tracery', on: 'hall', size: [2, 4.4], x: [-3.4, 0, 3.4], y: 1.4},
  ],
});

export const centennialHall = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0cca0, material: 'concrete'},
  volumes: {
    apses: [{z: 9, repeat: 4, size: 14, plan: 'round', height: 2.8, tiers: 2, shrink: 0.84, facade: 'grid'}],
    dome: [
      {size: 24, plan: 'round', height: 7},
      {size: 23, height: 2.3, tiers: 4, shrink: 0.76, facade: 'grid'},
      {size: 6, height: 1, roof: {type: 'dome', height: 1.2}},
    ],
    iglica: [{x: -15, z: 14, size: 1.4, sides: 3, height: 34, taper: 0.1, color: 'steel'}],
  },
});
