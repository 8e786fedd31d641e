import {createBuilding} from '@veduta/painter/models/archetypes';

export const academy = createBuilding({
  palette: {wall: 0xf2ead8, roof: 0xcc8460},
  volumes: {
    gallery: [{z: -3, size: [30, 6], height: 7, facade: 'pilasters', roof: {type: 'gable', height: 1.4}}],
    wings: [{x: 16, repeat: 'x', size: [7, 16], height: 7.4, facade: 'pilasters', roof: {type: 'pediment', height: 2, ridge: 'z'}}],
    hall: [
      {size: [15, 20], height: 2, taper: 0.86, facade: 'steps'},
      {height: 8.5, facade: 'colonnade', bays: 5},
      {height: 0.6, color: 'gold', roof: {type: 'pediment', height: 3, ridge: 'z'}},
    ],
    athena: [
      {x: -9.5, z: 10, size: 2.6, height: 2.5},
      {part: 'column', size: 1.4, height: 13, color: 'white'},
      {statue: 'figure', height: 6, color: 'white', rightArm: 'staff', rightHand: 'spear', leftHand: 'shield'},
    ],
    apollo: [
      {x: 9.5, z: 10, size: 2.6, height: 2.5},
      {part: 'column', size: 1.4, height: 13, color: 'white'},
      {statue: 'figure', height: 6, color: 'white', leftArm: 'bent', isRobed: false, hasCloak: true},
    ],
  },
});
