import {createBuilding, createStadium, listPoints} from '@veduta/painter/models/archetypes';

export const gasometro = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf0d8a0, roof: 0xb0a8a0},
  volumes: {
    turbineHall: [{x: -4, z: 3, size: [26, 9], height: 10, facade: 'pilasters', rows: 2}],
    boilerHouse: [{x: -4, z: -5, size: [24, 8], height: 14, facade: 'pilasters', rows: 3}],
    chimney: [
      {x: 14, z: 4, size: 5, sides: 8, height: 4, color: 0xc89070},
      {size: 3.8, plan: 'round', height: 37, taper: 0.62, color: 0xc89070},
      {size: 2.8, height: 0.8, color: 0xa87058},
    ],
  },
});

export const beiraRio = createStadium({
  field: 'soccer',
  canopy: 'ring',
  palette: {wall: 0xd84040, accent: 0xd83038, roof: 0xfafaf8, trim: 0xf8f8f4, material: 'concrete'},
  bowl: {size: [31, 30], plan: 'round', height: 7, facade: 'ribbons'},
  volumes: {
    roofLeaves: [{repeat: 28, path: listPoints([15.6, 0, 0], [17, 4.6, 0], [15.6, 9, 0], [11.4, 10.4, 0]), isSmooth: true, thickness: [0.6, 2.6, 2.8, 1], color: 'roof'}],
  },
});
