import {createBuilding} from '@veduta/painter/models/archetypes';

export const stateCapitol = createBuilding({
  palette: {wall: 0xeeece4, roof: 0xb0b8b8},
  volumes: {
    wings: [
      {z: 9, repeat: 4, size: [8, 12], height: 3, facade: 'arches'},
      {height: 6.4, facade: 'pilasters', roof: {type: 'pediment', height: 1.7}},
    ],
    rotunda: [
      {size: 14, sides: 16, height: 14, parapet: 'balustrade'},
      {size: 12, sides: 24, height: 6, facade: 'colonnade', parapet: 'balustrade'},
      {size: 10, height: 2.4, facade: 'windows', roof: {type: 'dome', height: 6, ribs: 'trim', color: 'wall'}},
      {size: 2.2, sides: 8, height: 3, facade: 'belfry', roof: {type: 'dome', height: 1, color: 'wall'}},
      {statue: 'figure', height: 3.4, color: 'gold', rightArm: 'pointing'},
    ],
  },
  features: [{type: 'portico', on: 'wings', size: [8, 5.5], y: 3}],
});
