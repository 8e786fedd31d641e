import {createBuilding} from '@veduta/painter/models/archetypes';

export const karlMarxMonument = createBuilding({
  yaws: [0],
  palette: {wall: 0xd4d0c4, accent: 0x6c6858, material: 'concrete'},
  volumes: {
    offices: [{z: -9, size: [32, 6], height: 19, facade: 'ribbons'}],
    head: [
      {z: 4, size: 12, height: 0.8, taper: 0.85, facade: 'steps'},
      {size: 7, height: 5.4, color: 0xa88070, pattern: 'ashlar'},
      {statue: 'head', height: 11, color: 'accent'},
    ],
    beard: [{y: 6, z: 6, part: 'sphere', size: 6.6, height: 4.4, color: 'accent'}],
    hair: [{x: 2, y: 8.6, z: 2.6, repeat: 'x', part: 'sphere', size: 6.6, height: 8, color: 'accent'}],
  },
  features: [{type: 'panel', on: 'offices', size: [14, 15], y: 3, z: 0.2, color: 0xa8a8a0}],
});
