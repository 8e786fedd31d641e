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

export const superga = createBuilding({
  isSacred: true,
  hill: {height: 10, cover: 'forest', summitRadius: 17},
  palette: {wall: 0xf0cc84, trim: 0xf8f0e0, roof: 0x8894a0, material: 'plaster'},
  volumes: {
    convent: [{z: -4, size: [25, 12], height: 8, facade: 'windows', roof: {type: 'hip', height: 2, color: 0xb87050}}],
    rotunda: [
      {z: 3, size: 12, sides: 16, height: 10.6, facade: 'pilasters'},
      {size: 10, height: 6.6, facade: 'pairedColumns', bays: 8, roof: {type: 'dome', height: 7, ribs: 'trim', dormers: 1}, finial: 'lantern'},
    ],
    portico: [
      {z: 10.6, size: [9, 6], height: 1.4},
      {height: 7.4, facade: 'columns', bays: 3, roof: {type: 'pediment', height: 2.2, ridge: 'z'}},
    ],
    belfries: [
      {x: 10.6, z: 1, repeat: 'x', size: 4, height: 12, facade: 'pilasters', rows: 2, bays: 1},
      {size: 3.6, height: 4.6, facade: 'belfry', bays: 1, roof: {type: 'helm', height: 5.6, sides: 8}},
    ],
  },
});
