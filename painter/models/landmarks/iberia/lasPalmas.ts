import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0x908880, trim: 0xaca498, roof: 0x98908c},
  volumes: {
    nave: [
      {size: [19, 22], height: 11, color: 0xe4dccc, facade: 'lancets', parapet: 'pinnacles'},
      {z: -5, size: 6, sides: 8, height: 4, facade: 'arches', roof: {type: 'dome', height: 3}},
    ],
    front: [
      {against: 'nave', size: [14, 4], height: 7.4, facade: 'loggia', bays: 3},
      {height: 6.6, facade: 'pilasters', bays: 3, parapet: 'balustrade'},
      {size: [4, 2], height: 4.4, facade: 'gate', roof: {type: 'pediment', height: 1.4, ridge: 'z'}},
    ],
    towers: [
      {against: 'nave', x: 9.2, repeat: 'x', size: 4.8, height: 13, pattern: 'ashlar', facade: 'slits'},
      {height: 3.6, facade: 'clocks'},
      {size: 4.2, sides: 8, height: 4, tiers: 2, shrink: 0.85, facade: 'belfry'},
      {height: 0, roof: {type: 'pointedDome', height: 3}, finial: 'lantern'},
    ],
    palms: [{x: 13, z: 19, repeat: 'x', part: 'palm', height: 12}],
    dogs: [{x: 3, z: 20, repeat: 'x', row: {count: 2, step: [3, 0, 0]}, statue: 'dog', height: 1.6, color: 0x4c7868}],
  },
  features: [{type: 'rose', on: 'front', size: 3.6, y: 10.8, z: 0.4}],
});

export const auditorium = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xd8b888, roof: 0xb0b8b8},
  volumes: {
    hall: [
      {size: [28, 22], sides: 8, height: 4, taper: 0.92, facade: 'rampart', color: 0x787070},
      {size: [23, 18], height: 9, pattern: 'ashlar'},
      {size: [17, 13], height: 3, facade: 'slits'},
    ],
    lantern: [
      {x: -6, z: 1, size: 6, sides: 8, height: 20, pattern: 'ashlar', parapet: 'gallery'},
      {size: 4.4, height: 3, facade: 'curtainWall', roof: {type: 'dome', height: 2.6, ribs: 'white'}, finial: 'beacon'},
    ],
  },
  features: [{type: 'window', on: 'hall', size: [8, 5.4], y: 5.4}],
});
