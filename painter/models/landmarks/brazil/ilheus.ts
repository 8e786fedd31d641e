import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xf4ecd8, trim: 0xfcfaf4, roof: 0xb8b8b0},
  volumes: {
    nave: [{size: [14, 20], height: 12, facade: 'pilasters', parapet: 'statues'}],
    dome: [{on: 'nave', z: 4, size: 7.4, sides: 12, height: 12, facade: 'colonnade', rows: 2, roof: {type: 'pointedDome', height: 6.6, ribs: 'trim'}, finial: 'lantern'}],
    towers: [
      {x: 6.4, z: 9.6, repeat: 'x', size: 4.4, height: 13, facade: 'arches', rows: 2, bays: 1},
      {size: 4, height: 5.4, facade: 'colonnade', corners: 'pinnacles'},
      {size: 3, sides: 8, height: 1.6, roof: {type: 'spire', height: 8, ribs: 'trim'}, finial: 'cross'},
    ],
    vesuvioBar: [{x: 18, z: 6, size: [10, 8], height: 6.4, color: 0x88bce0, facade: 'arches', rows: 2, parapet: 'urns'}],
    palms: [{x: -13, z: 2, row: {count: 2, step: [0, 0, 9]}, part: 'palm', height: 13, size: 6}],
  },
  features: [
    {type: 'portico', on: 'nave', size: [8.4, 9.6], y: 1.4, columns: 4},
    {type: 'stairs', on: 'nave', size: [10, 1.4], z: 3},
  ],
});
