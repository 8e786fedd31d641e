import {createBuilding} from '@veduta/painter/models/archetypes';

export const brihadisvaraTemple = createBuilding({
  isSacred: true,
  palette: {wall: 0xd8a468, roof: 0xd09858},
  volumes: {
    vimana: [
      {x: -9, size: 16, height: 8, facade: 'niches', rows: 2},
      {size: 14.6, height: 1.9, tiers: 11, shrink: 0.9, facade: 'blindArches'},
      {size: 3.6, sides: 8, height: 1, roof: {type: 'bulbousDome', size: 5, height: 4.4}, finial: 'spike'},
    ],
    mandapa: [{x: 6, size: [15, 11], height: 6, facade: 'niches', rows: 1}],
    nandiPavilion: [
      {x: 18, size: 5.4, height: 1},
      {height: 4, facade: 'columns'},
    ],
  },
});
