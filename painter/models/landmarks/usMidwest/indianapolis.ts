import {createBuilding} from '@veduta/painter/models/archetypes';

export const soldiersAndSailorsMonument = createBuilding({
  apron: 'round',
  palette: {wall: 0xe0dacb, accent: 0x5c7c6c},
  volumes: {
    monument: [
      {size: 24, sides: 24, height: 2.4, taper: 0.7, facade: 'steps'},
      {size: 9.5, sides: 4, height: 6, pattern: 'ashlar', parapet: 'balustrade', corners: 'statues'},
      {size: 7, height: 6, taper: 0.8, pattern: 'ashlar'},
      {size: 5.4, height: 1.8, color: 'accent'},
      {size: 4.6, height: 11, taper: 0.9},
      {size: 5, height: 1.2, color: 'accent'},
      {size: 4.1, height: 11, taper: 0.88},
      {size: 3.8, height: 1.8, taper: 1.2, color: 'accent', parapet: 'gallery'},
      {size: 2.8, height: 3, facade: 'belfry', roof: {type: 'bellDome', height: 2, color: 'accent'}},
      {statue: 'figure', height: 6, rightArm: 'staff', leftArm: 'raised'},
    ],
    pools: [
      {x: 13, repeat: 'x', size: 8, sides: 16, height: 1.2, facade: 'basin'},
      {y: -0.6, part: 'fountain', height: 4},
    ],
    sculptures: [{x: 5.8, y: 2.4, yaw: 90, repeat: 'x', statue: 'figure', height: 8.5, color: 'trim', rightArm: 'raised'}],
  },
  features: [
    {type: 'portal', on: 'monument', size: [2.8, 4], y: 2.4},
    {type: 'relief', on: 'monument', size: [7, 8], y: 2.4, faces: 'sides'},
  ],
});
