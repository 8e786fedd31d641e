import {createBuilding} from '@veduta/painter/models/archetypes';

export const nationalAssembly = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe4e0d4, roof: 0x70bcac, material: 'concrete'},
  volumes: {
    hall: [
      {size: [36, 26], height: 2, taper: 0.92, facade: 'steps'},
      {size: [27, 18], height: 9, facade: 'fins'},
      {size: [33, 23], height: 1.6},
      {size: [24, 17], height: 1.2},
      {size: 14, plan: 'round', height: 0.8, roof: {type: 'dome', height: 6}},
    ],
    columns: [{y: 2, size: [31, 21], height: 9, facade: 'stilts', bays: 7}],
  },
});
