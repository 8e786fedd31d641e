import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const crane = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xb86048, trim: 0xc88064, roof: 0xd06844, material: 'brick'},
  volumes: {
    towers: [{x: 7, repeat: 'x', size: 9.6, sides: 12, height: 12, facade: 'slits', roof: {type: 'pyramid', height: 6}}],
    gate: [{size: [6, 9], height: 5, facade: 'gate'}],
    hoist: [{y: 5, yaw: -90, outline: listPoints([-4, 0], [5, 0], [5, 7], [7, 9], [7, 12], [10, 14], [10, 16], [-4, 16]), depth: 5.6, color: 0x68503c}],
    hood: [{y: 21, z: 3, size: [5.8, 14.2], height: 1.8, color: 0x68503c, facade: 'slits', hasCornice: false, roof: {type: 'gable', height: 4}}],
    rope: [{y: 9, z: 9.4, size: 0.3, height: 10, color: 'dark', hasCornice: false}],
    houses: [{x: 15, repeat: 'x', size: [6, 9], height: 10, color: 0xecd8b0, facade: 'windows', roof: {type: 'dutchGable', height: 4.4, ridge: 'z'}}],
  },
});

export const mainTownHall = createBuilding({
  palette: {wall: 0xb86048, roof: 0x5c8878, material: 'brick', arch: 'pointed'},
  volumes: {
    hall: [{size: [17, 10], height: 13, facade: 'mullioned', corners: 'turrets', roof: {type: 'gable', height: 4, color: 0xd06844}}],
    tower: [
      {z: 3, size: 5, height: 23, facade: 'blindArches', rows: 4},
      {height: 4.6, facade: 'clocks', corners: 'turrets', roof: {type: 'bellDome', height: 3, sides: 8}},
      {size: 2.4, sides: 8, height: 2.6, color: 'roof', facade: 'belfry', roof: {type: 'helm', height: 9, ribs: 'gold'}},
      {y: -0.6, statue: 'figure', height: 2.4, color: 'gold'},
    ],
    neptuneFountain: [
      {x: 5, z: 12, size: 7, sides: 8, height: 1, facade: 'basin', color: 'granite'},
      {size: 1.2, height: 2.4, taper: 2.4, color: 'granite'},
      {statue: 'figure', height: 5.4, isRobed: false, rightArm: 'staff', rightHand: 'spear'},
    ],
  },
});
