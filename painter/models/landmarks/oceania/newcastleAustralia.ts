import {createBuilding} from '@veduta/painter/models/archetypes';

export const nobbysLighthouse = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xfaf6ec, roof: 0xa8b0b4},
  volumes: {
    beach: [{x: -8, size: [28, 14], plan: 'round', height: 0.4, color: 0xecd8a8, hasCornice: false}],
    breakwater: [{z: -2, size: [44, 2.6], height: 1.2, facade: 'rampart', color: 'granite'}],
    headland: [{x: 6, part: 'rock', size: [26, 22], height: 11, color: 0xd0b890}],
    lighthouse: [
      {x: 10, y: 10.8, z: 3, size: 3.4, sides: 12, height: 5, parapet: 'gallery'},
      {size: 2.4, height: 2, facade: 'curtainWall', roof: {type: 'dome', height: 1.4, color: 'white'}, finial: 'beacon'},
    ],
    signalStation: [
      {x: 6, y: 10.8, z: -2.6, size: 4, height: 5.4, facade: 'windows'},
      {height: 2, facade: 'ribbons', roof: {type: 'slab', height: 0.3}, finial: 'mast'},
    ],
    cottage: [{x: 2.4, y: 10.8, z: 2, size: [6, 4], height: 2.6, facade: 'windows', roof: {type: 'hip', height: 1.6, color: 0xb86048}}],
  },
});
