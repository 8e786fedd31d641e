import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cliffs = createBuilding({
  site: 'offshore',
  yaws: [0],
  palette: {wall: 0xf0e8d4, accent: 0xdcd0b8, material: 'concrete'},
  volumes: {
    headland: [{x: -11, part: 'rock', size: [24, 22], height: 20, color: 'wall'}],
    arch: [{path: listPoints([-6, 15, 0], [2, 16, 0], [7, 14, 0], [9.6, 8, 0], [10.6, 0.4, 0]), thickness: [9, 7, 5.4, 4, 4.6], facade: 'cliff'}],
    needle: [
      {x: 18, z: -3, size: 6, sides: 7, height: 8, taper: 0.8, facade: 'cliff'},
      {height: 9, taper: 0.1, facade: 'cliff'},
    ],
  },
});
