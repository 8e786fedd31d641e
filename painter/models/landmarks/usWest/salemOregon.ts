import {createBuilding} from '@veduta/painter/models/archetypes';

export const stateCapitol = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf4f2ec, material: 'concrete'},
  volumes: {
    wings: [{size: [40, 11], height: 7.6, facade: 'piers', rows: 1}],
    center: [
      {size: [15, 14], height: 11},
      {size: 11, height: 1.4},
      {size: 9.4, sides: 16, height: 9, facade: 'fins'},
      {size: 8.4, height: 1.6},
      {size: 2.4, height: 1.6},
      {statue: 'figure', height: 6.4, color: 'gold', isRobed: false, hasCloak: true},
    ],
  },
  features: [
    {type: 'window', on: 'center', size: [2, 6.4], x: [-3.4, 0, 3.4], y: 1.6},
    {type: 'stairs', on: 'center', size: [12, 1.2]},
  ],
});
