import {createStadium, listPoints} from '@veduta/painter/models/archetypes';

export const wrigleyField = createStadium({
  field: 'baseball',
  canopy: 'sides',
  hasLightTowers: true,
  palette: {wall: 0xe0d4b8, accent: 0x3c7858, roof: 0x5c7868},
  bowl: {size: [36, 32], height: 8, facade: 'loggia', rows: 2},
  volumes: {
    scoreboard: [
      {y: 8, z: -14.6, size: [10, 1.6], height: 5.6, color: 0x2c6848},
      {size: [2.4, 1.6], height: 2.4, facade: 'clocks', color: 0x2c6848, flag: 'US'},
    ],
    marquee: [{y: 3.4, z: 16.6, outline: listPoints([5.4, 0], [6, 2], [5.6, 4.2], [3, 4.8], [0, 5.8]), depth: 0.8, color: 0xd03034}],
  },
});
