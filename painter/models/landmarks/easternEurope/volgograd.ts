import {createBuilding} from '@veduta/painter/models/archetypes';

export const motherlandCalls = createBuilding({
  isSacred: true,
  hill: {height: 7, cover: 'grass', summitRadius: 8},
  palette: {wall: 0xc4c0b8, material: 'concrete'},
  volumes: {
    statue: [
      {size: 9, height: 1},
      {statue: 'figure', height: 30, color: 'wall', stance: 'striding', rightArm: 'raised', rightHand: 'sword', leftArm: 'outstretched', hasCloak: true},
    ],
  },
});
