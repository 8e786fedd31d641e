import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcc090, roof: 0xb87050, arch: 'pointed'},
  volumes: {
    aisles: [{size: [17, 22], height: 7, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 2}}],
    nave: [{size: [7, 22.4], height: 15, pattern: 'ashlar', corners: 'pinnacles', roof: {type: 'gable', height: 3}}],
    porch: [{against: 'aisles', size: [19, 5.4], height: 9, facade: 'loggia', bays: 3, parapet: 'balustrade'}],
    tower: [
      {on: 'porch', x: 6.4, size: 5.8, height: 17, facade: 'lancets', rows: 3, bays: 1, corners: 'buttresses'},
      {size: 4.6, height: 5, facade: 'belfry', bays: 2, corners: 'pinnacles', roof: {type: 'spire', height: 11, sides: 8, isOpenwork: true, color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [{type: 'rose', on: 'nave', size: 4, y: 12.4}],
});

export const santaMariaDelNaranco = createBuilding({
  isSacred: true,
  hill: {height: 5, cover: 'grass', summitRadius: 14},
  palette: {wall: 0xd4b480, roof: 0xb86c48},
  volumes: {
    hall: [{size: [8, 14], height: 12, pattern: 'ashlar', roof: {type: 'gable', height: 3, size: [8, 22]}}],
    belvederes: [
      {z: 9, repeat: 'z', size: [7.8, 4], height: 4.6, pattern: 'ashlar'},
      {height: 5, facade: 'loggia', bays: 3},
      {height: 2.4, pattern: 'ashlar'},
    ],
    buttresses: [{x: 4.3, z: -6.6, repeat: 'x', row: {count: 5, step: [0, 0, 3.3]}, size: 0.9, height: 11, hasCornice: false}],
  },
  features: [
    {type: 'portal', on: 'belvederes', size: [2, 3.4]},
    {type: 'archedWindow', on: 'belvederes', size: [0.7, 1.8], x: [-1, 0, 1], y: 10.2},
  ],
});
