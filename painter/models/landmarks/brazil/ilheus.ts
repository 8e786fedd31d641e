import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf4ecd8, trim: 0xfcfaf4, roof: 0xa8b0b4},
  volumes: {
    nave: [{size: [15, 22], height: 11, facade: 'pilasters', parapet: 'balustrade'}],
    dome: [{on: 'nave', z: 1, size: 9, sides: 12, height: 8, facade: 'colonnade', roof: {type: 'pointedDome', height: 7, ribs: 'trim'}, finial: 'lantern'}],
    towers: [
      {x: 6.6, z: 10.6, repeat: 'x', size: 4.6, height: 12, facade: 'arches', rows: 2, bays: 1},
      {size: 4.2, height: 5, facade: 'colonnade', corners: 'pinnacles'},
      {size: 3, sides: 8, height: 1.6, roof: {type: 'spire', height: 7, ribs: 'trim'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'portico', on: 'nave', size: [9, 9], y: 1.4, columns: 4},
    {type: 'stairs', on: 'nave', size: [10, 1.4], z: 3},
  ],
});
