import {createBuilding} from '@veduta/painter/models/archetypes';

export const gobletRock = createBuilding({
  apron: 'garden',
  palette: {wall: 0xc88c64, material: 'concrete'},
  volumes: {
    goblet: [
      {size: [13, 11], sides: 9, height: 4, taper: 0.56, facade: 'cliff'},
      {height: 5, taper: 0.6, facade: 'cliff'},
      {height: 5, taper: 2.5, facade: 'cliff'},
      {height: 7, taper: 1.24, facade: 'cliff'},
      {height: 2, taper: 0.88, facade: 'cliff', color: 0x988874},
    ],
    sandstoneTowers: [{x: 14, z: -9, repeat: 'x', part: 'rock', size: 11, height: 12}],
  },
});
