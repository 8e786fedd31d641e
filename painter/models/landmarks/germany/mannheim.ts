import {createBuilding} from '@veduta/painter/models/archetypes';

export const waterTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0c088, roof: 0x68ac98},
  volumes: {
    tower: [
      {size: 18, sides: 16, height: 3.6, pattern: 'rusticated', parapet: 'gallery'},
      {size: 12, height: 13, facade: 'arches', bays: 8, rows: 2, pattern: 'ashlar'},
      {size: 13, height: 4, facade: 'niches', rows: 1, roof: {type: 'pyramid', height: 8, dormers: 1, ribs: 'roof'}},
      {size: 2.2, sides: 8, height: 2, color: 'roof', roof: {type: 'bellDome', height: 1.6}},
      {statue: 'figure', height: 3.6, rightArm: 'staff', rightHand: 'spear', color: 'copper'},
    ],
    fountain: [
      {z: 19, size: [14, 9], plan: 'round', height: 0.6, facade: 'basin'},
      {part: 'waterJet', height: 7},
    ],
  },
  features: [{type: 'stairs', on: 'tower', size: [7, 3.6]}],
});
