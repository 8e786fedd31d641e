import {createStadium} from '@veduta/painter/models/archetypes';

export const arena = createStadium({
  palette: {wall: 0xe8dcc0, accent: 0xd0c4a8},
  bowl: {size: [38, 30], plan: 'round', height: 4.6, facade: 'loggia', bays: 11},
  field: 'sand',
  volumes: {
    outerWall: [
      {y: 4.6, size: [38, 30], plan: 'round', thickness: 1.2, height: 4.6, facade: 'loggia', bays: 11},
      {height: 2.8, facade: 'slits'},
    ],
  },
});
