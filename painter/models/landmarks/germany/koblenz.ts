import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const deutschesEck = createBuilding({
  site: 'waterfront',
  palette: {wall: 0x988c80, trim: 0xb0a498, arch: 'flat'},
  volumes: {
    headland: [{plan: listPoints([-15, -13], [-15, -2], [-2, 17], [2, 17], [15, -2], [15, -13]), height: 1.2, color: 0xc8c0b0}],
    monument: [
      {y: 1.2, z: -4, size: [18, 16], height: 3, taper: 0.66, facade: 'steps'},
      {size: [9, 10], height: 4, facade: 'rampart'},
      {size: [7, 9], height: 5, facade: 'loggia', bays: 3},
      {size: [5.6, 8], height: 1.4},
      {statue: 'equestrian', height: 12, color: 'copper'},
    ],
    pergola: [{y: 1.2, z: -8, size: [27, 9], plan: 'crescent', thickness: 1.4, height: 4, facade: 'loggia'}],
    flags: [{x: 3, y: 1.2, z: 13, repeat: 'x', row: {count: 3, step: [4, 0, -5.6]}, size: 0.3, height: 3, color: 'white', flag: 'DE'}],
  },
});
