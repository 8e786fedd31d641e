import {createStadium} from '@veduta/painter/models/archetypes';

export const lambeauField = createStadium({
  field: 'gridiron',
  hasLightTowers: true,
  palette: {wall: 0xb0604c, accent: 0xb8bcc0, trim: 0x2c6848, roof: 0x2c6848},
  bowl: {size: [38, 30], height: 8, facade: 'arches', parapet: 'gallery'},
  volumes: {
    scoreboards: [
      {x: 17.4, y: 8, repeat: 'x', size: [1.6, 12], height: 4.6, color: 'roof'},
      {height: 0.9, color: 0xf8c428},
    ],
    suites: [
      {y: 8, z: -13.4, size: [26, 3], height: 3.4, facade: 'ribbons', color: 'roof'},
      {height: 0.6, color: 0xf8c428},
    ],
    atrium: [{z: 15, size: [14, 4], height: 8, facade: 'curtainWall', roof: {type: 'barrel', height: 1.6}}],
  },
});
