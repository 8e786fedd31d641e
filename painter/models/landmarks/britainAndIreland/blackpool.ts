import {createBuilding} from '@veduta/painter/models/archetypes';

export const tower = createBuilding({
  palette: {wall: 0xb85440, trim: 0xe0b088, accent: 0x9c3830, roof: 0x7c848c, material: 'brick'},
  volumes: {
    ballroom: [{size: [28, 17], height: 9, facade: 'arches', rows: 3, parapet: 'balustrade'}],
    pavilions: [{x: -11.6, z: 7, row: {count: 3, step: [11.6, 0, 0]}, size: [5.4, 4], height: 11, facade: 'arches', rows: 3, roof: {type: 'dutchGable', height: 2.4, ridge: 'z'}}],
    tower: [
      {y: 9, size: 11, height: 14, taper: 0.56, facade: 'lattice', rows: 3, color: 'accent'},
      {height: 26, taper: 0.56, facade: 'lattice', rows: 8, color: 'accent'},
      {size: 5.6, height: 3, facade: 'arches', color: 'accent', parapet: 'gallery'},
      {size: 4, height: 2, tiers: 2, shrink: 0.75, facade: 'belfry', color: 'accent'},
      {height: 0, roof: {type: 'onionDome', height: 3.6, sides: 8, color: 'accent'}, flag: 'GB'},
    ],
    liftShaft: [{y: 9, size: 1.6, height: 40, color: 'accent', hasCornice: false}],
  },
});
