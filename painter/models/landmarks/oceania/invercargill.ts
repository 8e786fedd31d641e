import {createBuilding} from '@veduta/painter/models/archetypes';

export const waterTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb85840, trim: 0xecd4a8, accent: 0xe0c088, roof: 0x98a0a4, material: 'brick'},
  volumes: {
    tower: [
      {size: 10, height: 7, facade: 'arches', bays: 3, pattern: 'quoins'},
      {size: 8.4, height: 13, facade: 'arches', rows: 2, bays: 2, pattern: 'quoins'},
      {height: 2, taper: 1.15, pattern: 'stripes'},
      {size: 10, sides: 16, height: 5, facade: 'blindArches', roof: {type: 'pyramid', height: 2}},
      {size: 3.6, sides: 8, height: 3, facade: 'belfry', roof: {type: 'bellDome', height: 3}, finial: 'spike'},
    ],
  },
});
