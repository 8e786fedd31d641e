import {createBuilding} from '@veduta/painter/models/archetypes';

export const threeWaterTanks = createBuilding({
  apron: 'garden',
  palette: {wall: 0x606870, roof: 0x505860, material: 'metal'},
  volumes: {
    tanks: [
      {x: -11, row: {count: 3, step: [11, 0, 0]}, size: 7.4, height: 13, taper: 0.76, facade: 'lattice', rows: 3},
      {size: 4, plan: 'round', height: 1.6, taper: 2},
      {size: 9.4, height: 0.3},
      {size: 8, height: 7, roof: {type: 'pyramid', height: 2.6}, finial: 'spike'},
    ],
  },
});
