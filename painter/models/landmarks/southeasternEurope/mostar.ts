import {createModeledBridge, listPoints} from '@veduta/painter/models/archetypes';

const INTRADOS = listPoints([-10, -3], [-10, 1], [-9.3, 3.6], [-7.8, 6], [-5.6, 7.8], [-3, 8.9], [0, 9.3], [3, 8.9], [5.6, 7.8], [7.8, 6], [9.3, 3.6], [10, 1], [10, -3]);

export const stariMost = createModeledBridge({
  site: 'gorge',
  length: [24, 28],
  deck: {height: 8, width: 3.4},
  isFootbridge: true,
  isHumped: true,
  palette: {wall: 0xf0e8d4, trim: 0xd8ccb0, roof: 0xa8a49c},
  volumes: {
    arch: [{outline: [...INTRADOS, ...listPoints([13.2, -3], [13.2, 8.4], [0, 11.2], [-13.2, 8.4], [-13.2, -3])], depth: 3.4}],
    parapets: [{z: 1.6, repeat: 'z', outline: listPoints([-13, 8.4], [0, 11.2], [13, 8.4], [13, 9.1], [0, 11.9], [-13, 9.1]), depth: 0.4, color: 'wall'}],
    taraTower: [
      {x: 14.6, z: -4.6, size: 6, sides: 8, height: 9, taper: 0.92, pattern: 'rusticated'},
      {height: 8, facade: 'slits', pattern: 'ashlar', roof: {type: 'pyramid', height: 2.4}},
    ],
    halebijaTower: [
      {x: -14.6, z: -4.6, size: 5.4, height: 13, facade: 'slits', pattern: 'ashlar'},
      {size: 6, height: 2.6, facade: 'windows', color: 'white', roof: {type: 'hip', height: 2.2}},
    ],
  },
});
