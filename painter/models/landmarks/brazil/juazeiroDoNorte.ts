import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const padreCicero = createBuilding({
  isSacred: true,
  hill: {height: 9, cover: 'dry', summitRadius: 11},
  palette: {wall: 0xf8f8f4},
  volumes: {
    statue: [
      {size: 13, height: 1.6, taper: 0.8, facade: 'steps'},
      {size: 7.4, height: 2.4},
      {statue: 'figure', height: 23, color: 'white', rightArm: 'bent'},
    ],
    cane: [{y: 4, path: listPoints([-3, 0, 4], [-2.4, 14, 3.6]), thickness: 0.6}],
    hat: [
      {x: 3.4, y: 13, z: 1.6, pitch: 90, size: 4.6, plan: 'round', height: 0.3},
      {size: 2.4, height: 0.4, roof: {type: 'dome', height: 1.2, color: 'wall'}},
    ],
  },
});
