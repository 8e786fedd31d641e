import {createBuilding} from '@veduta/painter/models/archetypes';

export const internationalFinanceCenter = createBuilding({
  palette: {wall: 0xd8e0e6, glass: 0x94b4cc, material: 'metal'},
  volumes: {
    mall: [{size: [20, 15], plan: 'rounded', height: 3.4, facade: 'ribbons'}],
    tower: [
      {size: 11, chamfer: 1, height: 30, facade: 'fins'},
      {size: 10.3, height: 13, facade: 'fins'},
      {size: 9.5, height: 9, facade: 'fins'},
      {size: 8.6, height: 6, taper: 0.9, facade: 'fins'},
      {size: 7.4, sides: 4, height: 4, taper: 0.8, facade: 'stilts', bays: 6},
    ],
  },
});
