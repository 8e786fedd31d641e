import {createBuilding} from '@veduta/painter/models/archetypes';

export const freiDamiaoMemorial = createBuilding({
  isSacred: true,
  hill: {height: 9, cover: 'grass', summitRadius: 11},
  palette: {wall: 0xf0e8d4},
  volumes: {
    friar: [
      {size: 14, sides: 16, height: 4.4, facade: 'loggia', parapet: 'gallery'},
      {size: 8, height: 1.4},
      {statue: 'figure', height: 21, color: 0xdcd8cc, hasCloak: true, rightArm: 'bent', rightHand: 'cross'},
    ],
  },
});
