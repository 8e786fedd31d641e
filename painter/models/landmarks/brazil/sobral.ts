import {createBuilding} from '@veduta/painter/models/archetypes';

export const fatimaArch = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xf8f0dc},
  volumes: {
    arch: [
      {size: [17, 4.6], height: 15, facade: 'gate', opening: [0.56, 0.84]},
      {size: [13, 4], height: 1.6},
      {size: [7, 3.4], height: 1.6},
      {size: 2.6, height: 1.4},
      {statue: 'figure', height: 6, color: 'white', headdress: 'crown', leftArm: 'bent', rightArm: 'bent'},
    ],
  },
  features: [{type: 'column', on: 'arch', size: [1, 13.6], x: [-7.4, -5.8, 5.8, 7.4]}],
});
