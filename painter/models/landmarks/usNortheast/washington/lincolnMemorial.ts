import {createBuilding} from '@veduta/painter/models/archetypes';

export const lincolnMemorial = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf4f0e6, roof: 0xd8d8d0},
  volumes: {
    terrace: [{size: [34, 22], height: 3, taper: 0.88, facade: 'steps'}],
    temple: [{y: 3, size: [28, 17], height: 9, facade: 'colonnade', bays: 12}, {height: 1.4}, {size: [22, 12], height: 3.6, pattern: 'panels'}],
    pool: [{z: 19, size: [11, 8], height: 0.5, facade: 'basin'}],
  },
  features: [{type: 'stairs', on: 'terrace', size: [12, 3]}],
});
