import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const minatoMirai = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xdcdad4, accent: 0xe05868, material: 'concrete'},
  volumes: {
    landmarkTower: [
      {x: -13, z: -3, size: 10, height: 44, taper: 0.72, facade: 'ribbons'},
      {size: 6, height: 2},
    ],
    cornerPiers: [{on: 'landmarkTower', x: 4.8, y: -46, z: 4.8, repeat: 'xz', size: 3.8, height: 44.6, taper: 0.7, shift: [-1.8, -1.8], facade: 'ribbons'}],
    sailHotel: [{x: 14, z: -2, outline: listPoints([-5, 0], [7, 0], [6.6, 9], [4.4, 17], [0.6, 23], [-5, 27]), depth: 5, facade: 'windows', color: 'white'}],
    cosmoClock: [{z: 6, part: 'wheel', height: 21, color: 'white'}],
  },
});

export const chinatownGate = createBuilding({
  palette: {wall: 0xd04030, accent: 0x3888a8, trim: 0xf0c850, roof: 0xe0a038, material: 'wood'},
  volumes: {
    posts: [
      {x: 6, repeat: 'x', row: {count: 2, step: [5, 0, 0]}, size: 2.2, height: 2, color: 'granite'},
      {size: 1.4, plan: 'round', height: 9},
    ],
    sideRoofs: [{x: 8.4, y: 9, repeat: 'x', size: [7, 2.4], height: 3, pattern: 'mosaic', roof: {type: 'curved', height: 2.4}}],
    lintel: [
      {y: 11, size: [13, 2.8], height: 4.6, pattern: 'mosaic', roof: {type: 'curvedHip', height: 1.6}},
      {size: [7, 2.2], height: 1.6, color: 'accent', roof: {type: 'curved', height: 2.6}},
    ],
    lanterns: [{x: 3, y: 8.6, repeat: 'x', part: 'sphere', height: 2.2, color: 'wall'}],
  },
  features: [{type: 'panel', on: 'lintel', size: [6, 2.4], y: 1, color: 'gold'}],
});
