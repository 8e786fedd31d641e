import {createBuilding} from '@veduta/painter/models/archetypes';

export const stateCapitol = createBuilding({
  apron: 'garden',
  palette: {wall: 0xdcc8a0, roof: 0x58987c},
  volumes: {
    hall: [
      {size: [34, 17], height: 3, pattern: 'rusticated', facade: 'windows'},
      {height: 7, facade: 'pedimented', parapet: 'balustrade'},
    ],
    pavilions: [
      {x: 15, z: 7, repeat: 'xz', size: 6.4, height: 11, facade: 'pedimented'},
      {size: 4.6, sides: 8, height: 2.8, facade: 'arches', roof: {type: 'pointedDome', height: 3.6, ribs: 'gold'}, finial: 'lantern'},
    ],
    dome: [
      {on: 'hall', size: 11, height: 3},
      {size: 9.6, sides: 16, height: 6, facade: 'colonnade'},
      {size: 8.6, height: 2, facade: 'oculi', roof: {type: 'pointedDome', height: 7, color: 'gold', ribs: 'gold'}},
      {size: 2.2, sides: 8, height: 3, facade: 'belfry', color: 'gold', roof: {type: 'dome', height: 1.4, color: 'gold'}, finial: 'spike'},
    ],
  },
  features: [
    {type: 'portico', on: 'hall', size: [11, 6.4], y: 3},
    {type: 'stairs', on: 'hall', size: [11, 3], z: 3},
  ],
});

export const grandAvenueTower = createBuilding({
  palette: {wall: 0xd0ac98, roof: 0x7c6050, material: 'concrete'},
  volumes: {
    tower: [
      {size: 16, height: 6, facade: 'piers'},
      {size: 14, plan: 'redented', height: 32, facade: 'grid'},
      {size: 12.4, chamfer: 3, height: 8, facade: 'grid'},
      {size: 10.4, sides: 8, height: 4, facade: 'grid'},
      {size: 11, plan: 'star', sides: 8, height: 0.4, roof: {type: 'pyramid', height: 8}},
    ],
  },
});
