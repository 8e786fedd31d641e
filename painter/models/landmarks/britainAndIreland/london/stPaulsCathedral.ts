import {createBuilding} from '@veduta/painter/models/archetypes';

export const stPaulsCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe8e0cc, roof: 0x9cacb4},
  volumes: {
    nave: [{size: [14, 32], height: 12, facade: 'pilasters', rows: 2, parapet: 'balustrade', roof: {type: 'hip', height: 2}}],
    transept: [{z: -4, size: [26, 9], height: 12.2, facade: 'pilasters', rows: 2, roof: {type: 'pediment', height: 2.4}}],
    dome: [
      {y: 12, z: -4, size: 16, sides: 24, height: 4},
      {height: 6.5, facade: 'colonnade', parapet: 'gallery'},
      {size: 13, height: 3, facade: 'windows', roof: {type: 'dome', height: 8.4, ribs: 'roof'}},
      {size: 3, sides: 8, height: 4.4, facade: 'belfry', roof: {type: 'bellDome', height: 2.2}, finial: 'cross'},
    ],
    portico: [
      {against: 'nave', size: [11, 4], height: 6.4, facade: 'colonnade', bays: 6},
      {height: 5.8, facade: 'colonnade', bays: 6, roof: {type: 'pediment', height: 3, ridge: 'z'}},
    ],
    towers: [
      {x: 8, z: 15, repeat: 'x', size: 5.4, height: 12.4, facade: 'pilasters', bays: 1, rows: 2},
      {size: 4.8, height: 4, facade: 'clocks', corners: 'urns'},
      {size: 4.2, sides: 8, height: 4.4, facade: 'colonnade'},
      {size: 2.6, height: 2, facade: 'belfry', roof: {type: 'bellDome', height: 2.6}, finial: 'ball'},
    ],
  },
  features: [{type: 'stairs', on: 'portico', size: [12, 1]}],
});
