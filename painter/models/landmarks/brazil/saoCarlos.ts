import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf4e4b8, trim: 0xfcfaf0, roof: 0xc8d0d4},
  volumes: {
    nave: [
      {size: 24, chamfer: 3, height: 9, facade: 'pilasters', parapet: 'balustrade'},
      {size: 19, sides: 24, height: 5, facade: 'arches', roof: {type: 'dome', height: 11, ribs: 'trim'}},
      {size: 3.4, sides: 8, height: 3.4, facade: 'columns', roof: {type: 'dome', height: 1.8}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'portico', on: 'nave', size: [14, 7.6], y: 1.2},
    {type: 'stairs', on: 'nave', size: [15, 1.2], z: 3},
  ],
});
