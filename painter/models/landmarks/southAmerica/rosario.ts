import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const flagMemorial = createBuilding({
  yaws: [0],
  palette: {wall: 0xe8dcc4},
  volumes: {
    prow: [{x: 12, size: [17, 12], plan: 'lens', height: 3.4}],
    tower: [
      {x: 11, size: 8, height: 8},
      {size: 6.2, height: 27, taper: 0.86, pattern: 'ashlar'},
      {size: 4.6, height: 3, facade: 'belfry', bays: 3},
      {size: 3.4, height: 1.2},
    ],
    courtyard: [{x: -3, outline: listPoints([-10, 0], [10, 0], [10, 0.6], [-10, 4]), depth: 13}],
    propylaeum: [{x: -17, size: [8, 16], height: 4}, {height: 7, facade: 'stilts'}, {height: 2}],
    flagpole: [{x: 2, z: 9, size: 0.6, height: 14, flag: 'AR'}],
    homeland: [{x: 17.6, y: 3.4, yaw: 90, statue: 'figure', height: 6, rightArm: 'staff', rightHand: 'spear'}],
  },
});
