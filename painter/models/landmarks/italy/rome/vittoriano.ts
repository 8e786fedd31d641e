import {createBuilding} from '@veduta/painter/models/archetypes';

export const vittoriano = createBuilding({
  isSacred: true,
  palette: {wall: 0xf6f2e8, roof: 0xe8e4d8},
  volumes: {
    portico: [
      {z: -7, size: [28, 6], height: 11, pattern: 'ashlar'},
      {height: 8, facade: 'colonnade', bays: 14},
      {height: 2, facade: 'niches', roof: {type: 'slab', height: 0.3}},
    ],
    propylaea: [
      {x: 16, z: -5, repeat: 'x', size: [6.6, 10], height: 11.2, pattern: 'ashlar'},
      {height: 8, facade: 'colonnade', bays: 3},
      {height: 3, roof: {type: 'slab', height: 0.4}},
      {statue: 'quadriga', height: 6},
    ],
    terrace: [{z: 1, size: [32, 10], height: 6.4, pattern: 'ashlar', roof: {type: 'slab', height: 0.3}, corners: 'statues'}],
    king: [
      {on: 'terrace', z: 1.6, size: [3.6, 5], height: 5},
      {statue: 'equestrian', height: 7},
    ],
    flagpoles: [{x: 13, z: 9, repeat: 'x', size: 6, height: 3.6, flag: 'IT'}],
  },
  features: [{type: 'stairs', on: 'terrace', size: [19, 6.4]}],
});
