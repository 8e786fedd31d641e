import {createBuilding} from '@veduta/painter/models/archetypes';

export const marienbergFortress = createBuilding({
  hill: {height: 9, cover: 'grass', summitRadius: 19},
  palette: {wall: 0xece0c8, roof: 0xb86048, trim: 0xc08c74, accent: 0x606878},
  volumes: {
    bastions: [{size: [31, 23], chamfer: 3, height: 4, taper: 0.92, facade: 'rampart', color: 0xb8a488}],
    palace: [{on: 'bastions', size: [23, 17], thickness: 4, height: 6.6, facade: 'windows', roof: {type: 'gable', height: 3}}],
    towers: [{x: 10.6, y: 4, z: 7, repeat: 'x', size: 4.2, height: 13, facade: 'slits', pattern: 'quoins', roof: {type: 'helm', height: 6.6, sides: 8, color: 'accent'}}],
    keep: [{y: 4, size: 3.8, plan: 'round', height: 16, color: 0xc8b89c, roof: {type: 'pyramid', height: 3.6, color: 'accent'}}],
  },
});

export const residence = createBuilding({
  palette: {wall: 0xe0c48c, roof: 0x687484},
  volumes: {
    wings: [{x: 13.6, repeat: 'x', size: [14, 22], thickness: 4.4, height: 8.4, facade: 'pedimented', parapet: 'balustrade', roof: {type: 'gable', height: 2.4}}],
    pavilions: [{on: 'wings', x: 5, y: -8.4, z: 9, repeat: 'x', size: 5, height: 8.8, facade: 'pilasters', rows: 2, roof: {type: 'mansard', height: 3.4}}],
    corpsDeLogis: [{z: -7, size: [15, 9], height: 10.4, facade: 'pilasters', rows: 2, roof: {type: 'mansard', height: 5}}],
    frontispiece: [
      {against: 'corpsDeLogis', size: [7.6, 2], height: 4.4, facade: 'loggia', bays: 3},
      {height: 6.4, facade: 'arches', bays: 3, corners: 'statues', roof: {type: 'dutchGable', height: 4, ridge: 'z'}},
    ],
    fountain: [
      {z: 14, size: 5.6, sides: 8, height: 0.8, facade: 'basin'},
      {size: 1.6, height: 2.6},
      {statue: 'figure', height: 3, rightArm: 'staff', rightHand: 'spear', color: 'copper'},
    ],
  },
});
