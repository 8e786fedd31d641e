import {createBuilding} from '@veduta/painter/models/archetypes';

export const victoryColumn = createBuilding({
  apron: 'round',
  palette: {wall: 0xd8c8a8, trim: 0xb87464, accent: 0xe8b840, roof: 0xc8b898},
  volumes: {
    column: [
      {size: 19, plan: 'round', height: 1, taper: 0.9, facade: 'steps'},
      {size: 12, sides: 4, height: 4.6, color: 0xa45c50},
      {size: 10, sides: 16, height: 6, facade: 'colonnade', roof: {type: 'pyramid', height: 1.4}},
      {size: 4.6, sides: 16, height: 22, taper: 0.82, pattern: 'bands', stripeCount: 9, hasCornice: false},
      {size: 4.6, sides: 8, height: 1.4, parapet: 'gallery'},
      {size: 2, height: 1.8},
      {statue: 'figure', height: 9, hasWings: true, rightArm: 'raised', rightHand: 'wreath', leftArm: 'staff', leftHand: 'spear', color: 'gold'},
    ],
  },
  features: [{type: 'relief', on: 'column', size: [9, 2.2], y: 2.2, faces: 'all', color: 'bronze'}],
});
