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
    {type: 'tracery', on: 'hall', size: [1.5, 3.4], x: [-3.9, 3.9], y: 6.8},
    {type: 'clock', on: 'hall', size: 4.4, y: 8.6, color: 'gold'},
    {type: 'tracery', on: 'hall', size: [2, 4.4], x: [-3.4, 0, 3.4], y: 1.4},
  ],
});

export const centennialHall = createBuilding({
  apron: 'garden',
  palette: {wall: 0xecd0a0, trim: 0xf8e8c8, roof: 0x88a098, glass: 0x587898},
  volumes: {
    ambulatory: [{size: 32, sides: 16, height: 3.4, facade: 'pilasters', roof: {type: 'pyramid', height: 1}}],
    apses: [{y: 3.4, z: 9.6, repeat: 4, size: 13, sides: 12, height: 2, tiers: 2, shrink: 0.84, facade: 'grid', roof: {type: 'slab', height: 0.3, color: 'trim'}}],
    dome: [
      {size: 25, sides: 16, height: 8, pattern: 'ashlar'},
      {size: 24.4, height: 2, tiers: 4, shrink: 0.76, facade: 'grid', roof: {type: 'slab', height: 0.3, color: 'trim'}},
      {size: 7, height: 0.6, roof: {type: 'dome', height: 1.4}},
    ],
    portico: [{z: 17, size: [11, 4], height: 6, facade: 'colonnade', roof: {type: 'slab', height: 0.7, color: 'trim'}}],
    iglica: [{x: -15, z: 11, size: 1, sides: 3, height: 22, taper: 0.1, color: 'steel'}],
  },
});
