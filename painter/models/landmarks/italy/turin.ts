import {createBuilding} from '@veduta/painter/models/archetypes';

export const moleAntonelliana = createBuilding({
  palette: {wall: 0xd4b898, roof: 0x8890a0, trim: 0xe6dccc},
  volumes: {
    tower: [
      {size: 19, height: 11, facade: 'pilasters', bays: 7, rows: 2},
      {size: 16.5, height: 5, facade: 'colonnade', bays: 13},
      {size: 15, height: 4.2, facade: 'pilasters', bays: 5, roof: {type: 'pointedDome', height: 19, size: 13.4, ribs: 'trim', dormers: 3}},
      {size: 4.8, height: 3.4, facade: 'colonnade', bays: 5},
      {size: 4.4, height: 3, facade: 'colonnade', bays: 5, roof: {type: 'concave', height: 4}},
      {size: 2, sides: 8, height: 3, facade: 'belfry', parapet: 'gallery'},
      {size: 1.6, height: 3.4, taper: 0.85, color: 'trim', parapet: 'gallery'},
      {size: 1.2, height: 3.4, taper: 0.85, color: 'trim', parapet: 'gallery', roof: {type: 'spire', height: 9}, finial: 'star'},
    ],
  },
  features: [{type: 'portico', on: 'tower', size: [12, 9]}],
});
