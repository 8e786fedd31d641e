import {createBuilding} from '@veduta/painter/models/archetypes';

export const morroDoCristo = createBuilding({
  isSacred: true,
  hill: {height: 15, cover: 'rock', summitRadius: 10},
  palette: {wall: 0xf8f4e8},
  volumes: {
    monument: [
      {size: 7.4, height: 4.6, facade: 'arches', bays: 1, corners: 'pinnacles'},
      {size: 4.6, height: 6, taper: 0.86, facade: 'arches', bays: 1, parapet: 'gallery'},
      {size: 3, sides: 8, height: 5, taper: 0.8},
      {statue: 'figure', height: 5.4, color: 'white', leftArm: 'staff', leftHand: 'cross'},
    ],
  },
});
