import {createBuilding} from '@veduta/painter/models/archetypes';

export const sunYatSenMausoleum = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xece8dc, roof: 0x3460b0},
  volumes: {
    terrace: [{size: [28, 15], height: 7, pattern: 'ashlar', parapet: 'balustrade'}],
    hall: [
      {on: 'terrace', size: [15, 9], height: 6, facade: 'loggia', bays: 3, roof: {type: 'curvedHip', height: 1.6}},
      {size: [12.4, 7], height: 1.8, roof: {type: 'curved', height: 4.4}},
    ],
    cornerPiers: [{on: 'terrace', x: 8.6, z: 3.4, repeat: 'xz', size: 3.4, height: 7}],
    cedars: [{x: 11, z: 10, repeat: 'x', row: {count: 2, step: [0, 0, 5]}, part: 'cypress', height: 9}],
  },
  features: [{type: 'stairs', on: 'terrace', size: [15, 7]}],
});

export const zifengTower = createBuilding({
  palette: {wall: 0xd0d8dc, glass: 0x6c9cb8, material: 'metal'},
  volumes: {
    podium: [{size: [22, 15], plan: 'rounded', height: 4, facade: 'ribbons'}],
    shoulder: [{x: -2.6, size: 11, plan: 'triangle', height: 35, facade: 'curtainWall'}],
    tower: [
      {x: 1, size: 9.4, chamfer: 2.4, height: 15, tiers: 3, shrink: 0.95, facade: 'curtainWall', hasCornice: true},
      {x: 1, size: 5.6, plan: 'round', height: 8, facade: 'curtainWall'},
      {size: 3.4, height: 4, facade: 'ribbons'},
      {size: 1, height: 13, taper: 0.2, finial: 'beacon'},
    ],
  },
});
