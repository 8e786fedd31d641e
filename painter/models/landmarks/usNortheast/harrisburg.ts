import {createBuilding} from '@veduta/painter/models/archetypes';

export const stateCapitol = createBuilding({
  palette: {wall: 0xe4e0d8, roof: 0x58a070},
  volumes: {
    hall: [
      {size: [40, 10], height: 3, pattern: 'rusticated', facade: 'windows'},
      {height: 7, facade: 'pilasters', parapet: 'balustrade', roof: {type: 'hip', height: 1.6}},
    ],
    wings: [{x: 16.6, repeat: 'x', size: [8, 16], height: 10.2, facade: 'pilasters', roof: {type: 'pediment', height: 2, ridge: 'z'}}],
    center: [
      {size: [11, 17], height: 11},
      {size: 11.4, height: 4},
      {size: 10.4, sides: 16, height: 5.6, facade: 'pairedColumns'},
      {size: 9.6, height: 1.6, facade: 'oculi', roof: {type: 'pointedDome', height: 7, ribs: 'gold'}},
      {size: 2.2, sides: 8, height: 3, facade: 'belfry', roof: {type: 'dome', height: 1}},
      {statue: 'figure', height: 3, color: 'gold', rightArm: 'staff'},
    ],
    saucerDomes: [{on: 'hall', x: 9.4, repeat: 'x', size: 5, plan: 'round', height: 2.2, roof: {type: 'dome', height: 1.8}}],
  },
  features: [
    {type: 'portico', on: 'center', size: [10, 6], y: 3.4},
    {type: 'stairs', on: 'center', size: [11, 3.4], z: 3},
  ],
});
