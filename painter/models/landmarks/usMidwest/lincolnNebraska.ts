import {createBuilding} from '@veduta/painter/models/archetypes';

export const stateCapitol = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe4dac0, accent: 0x4878b8},
  volumes: {
    base: [{size: [34, 28], thickness: 5, height: 5.4, facade: 'windows'}],
    crossWings: [{size: [30, 26], plan: 'cross', height: 6.6}],
    tower: [
      {size: 9.4, height: 40, facade: 'piers', corners: 'urns'},
      {size: 7.2, sides: 8, height: 5, facade: 'fins'},
      {height: 1.4, pattern: 'mosaic', roof: {type: 'dome', height: 4.4, color: 'gold', sides: 16}},
      {statue: 'figure', height: 4, stance: 'striding'},
    ],
    entrance: [{z: 13.6, size: [8, 4], height: 9}],
  },
  features: [{type: 'portal', on: 'entrance', size: [4.4, 7]}],
});
