import {createBuilding} from '@veduta/painter/models/archetypes';

export const stateCapitol = createBuilding({
  apron: 'garden',
  palette: {wall: 0xfaf8f2, roof: 0xa8b0b4},
  volumes: {
    podium: [{size: [14, 24], height: 3}],
    temple: [{y: 3, z: -3, size: [13.6, 18], height: 10, facade: 'pilasters', rows: 2}],
    portico: [{y: 3, z: 9, size: [13.6, 6], height: 10, facade: 'columns', bays: 6}],
    roof: [{y: 13, size: [14, 24], height: 0.8, roof: {type: 'pediment', height: 3.2, ridge: 'z'}}],
    links: [{z: -3, size: [26, 6], height: 6.4, facade: 'windows'}],
    wings: [{x: 15.4, z: -2, repeat: 'x', size: [9, 12], height: 9, facade: 'pilasters', roof: {type: 'hip', height: 1.6}}],
  },
  features: [{type: 'stairs', on: 'podium', size: [12, 3]}],
});

export const mainStreetStation = createBuilding({
  palette: {wall: 0xd09868, trim: 0xe8d0a8, roof: 0xd05838},
  volumes: {
    hall: [
      {size: [22, 12], height: 3.4, pattern: 'rusticated', color: 0xc8bca8},
      {height: 8, facade: 'arches', rows: 2, roof: {type: 'hip', height: 7, dormers: 2}},
    ],
    clockTower: [
      {x: -10, z: 5, size: 5.4, height: 19, facade: 'windows', pattern: 'quoins'},
      {height: 5, facade: 'clocks', corners: 'urns'},
      {size: 4.6, sides: 8, height: 1, roof: {type: 'pointedDome', height: 4.4}, finial: 'spike'},
    ],
    loggia: [{x: 1.6, y: 3.4, z: 7, size: [14, 2.4], height: 4.4, facade: 'arcade', bays: 5, parapet: 'balustrade'}],
  },
  features: [{type: 'stairs', on: 'hall', size: [14, 3.4], x: 1.6, z: 2}],
});
