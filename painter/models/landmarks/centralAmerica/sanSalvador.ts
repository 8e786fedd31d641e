import {createBuilding} from '@veduta/painter/models/archetypes';

export const saviorOfTheWorld = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xf8f6f0},
  volumes: {
    monument: [
      {size: 18, plan: 'round', height: 1.6, taper: 0.8, facade: 'steps'},
      {size: 7, sides: 4, height: 4},
      {size: 4.8, height: 16, taper: 0.76},
      {part: 'sphere', height: 6, color: 0x68a8d8},
      {statue: 'figure', height: 8, color: 'white', rightArm: 'raised'},
    ],
  },
  features: [
    {type: 'panel', on: 'monument', size: [0.8, 9], y: 8, z: 0.3, faces: 'all', color: 'gold'},
    {type: 'panel', on: 'monument', size: [3, 0.8], y: 14, z: 0.4, faces: 'all', color: 'gold'},
  ],
});
