import {createBuilding} from '@veduta/painter/models/archetypes';

export const townClock = createBuilding({
  hill: {height: 5, cover: 'grass', summitRadius: 13},
  palette: {wall: 0xfcfaf2, roof: 0x58a088},
  volumes: {
    base: [
      {size: [16, 10], height: 4.6, facade: 'windows', parapet: 'balustrade'},
      {size: 7, sides: 12, height: 5.4, facade: 'colonnade'},
      {size: 5.2, sides: 4, chamfer: 0.8, height: 4.8, facade: 'clocks', roof: {type: 'dome', height: 1.4}},
      {size: 3.4, sides: 8, height: 3.6, facade: 'arcade', roof: {type: 'dome', height: 2.2}, finial: 'ball'},
    ],
  },
});

export const peggysCoveLighthouse = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xfcfcf8, accent: 0xd83430, material: 'concrete'},
  volumes: {
    granite: [
      {size: [28, 20], sides: 9, height: 2, taper: 0.85, facade: 'cliff', color: 0xd4c8b8},
      {size: [19, 14], sides: 7, height: 2, taper: 0.8, facade: 'cliff', color: 0xdcd0c0},
    ],
    tower: [
      {y: 4, size: 8, sides: 8, height: 17, taper: 0.6},
      {height: 1, taper: 1.3},
      {size: 4, height: 1.2, color: 'accent'},
      {height: 2, facade: 'arches', color: 'accent', roof: {type: 'pyramid', height: 1.6, color: 'accent'}, finial: 'beacon'},
    ],
  },
  features: [{type: 'window', on: 'tower', size: [0.9, 1.4], y: [4, 9, 13]}],
});
