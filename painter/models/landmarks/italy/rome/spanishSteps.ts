import {createBuilding} from '@veduta/painter/models/archetypes';

export const spanishSteps = createBuilding({
  isSacred: true,
  palette: {wall: 0xf0e0c4, roof: 0xc07450, accent: 0x6c8078},
  volumes: {
    terrace: [{z: -11, size: [20, 11], height: 9, pattern: 'ashlar', parapet: 'balustrade'}],
    church: [{on: 'terrace', z: -2, size: [12, 6], height: 9.4, facade: 'pilasters', bays: 3, parapet: 'balustrade'}],
    belfries: [
      {on: 'church', x: 4.2, z: 1.2, repeat: 'x', size: 3.6, height: 2.6, facade: 'clocks'},
      {height: 4.4, facade: 'belfry', bays: 1, roof: {type: 'pointedDome', height: 3.2, sides: 8, color: 0x98a4ac}, finial: 'cross'},
    ],
    obelisk: [
      {on: 'terrace', z: 4, size: 1.8, height: 2.4},
      {part: 'obelisk', height: 9, color: 0xc89c88},
    ],
    houses: [{x: 12, z: 3, repeat: 'x', size: [6, 9], height: 8, color: 0xe8a470, facade: 'shuttered', roof: {type: 'hip', height: 1.6}}],
    azaleas: [{x: 3.4, y: 7.7, z: -4, repeat: 'x', row: {count: 6, step: [0.3, -1.2, 2]}, part: 'shrub', height: 1.5, size: 1.9, color: 0xe860a0}],
    fountain: [{z: 13, size: [8, 4], plan: 'lens', height: 0.9, facade: 'basin'}],
  },
  features: [
    {type: 'stairs', on: 'terrace', size: [16, 9]},
    {type: 'portal', on: 'church', size: [2.4, 4.4]},
  ],
});
