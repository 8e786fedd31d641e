import {createBuilding} from '@veduta/painter/models/archetypes';

export const hermannMonument = createBuilding({
  hill: {height: 7, cover: 'forest', summitRadius: 11},
  palette: {wall: 0xbca884, roof: 0xb09c7c, arch: 'pointed'},
  volumes: {
    monument: [
      {size: 12, plan: 'round', height: 2, taper: 0.85, facade: 'steps'},
      {size: 8.6, sides: 10, height: 9.6, facade: 'loggia', corners: 'buttresses', parapet: 'gallery'},
      {size: 7.6, sides: 16, height: 1, roof: {type: 'dome', height: 3.8}},
      {size: 3, height: 0.8},
      {
        statue: 'figure',
        height: 14,
        isRobed: false,
        hasCloak: true,
        headdress: 'crown',
        rightArm: 'raised',
        rightHand: 'sword',
        leftArm: 'down',
        leftHand: 'shield',
        color: 'copper',
      },
    ],
  },
});
