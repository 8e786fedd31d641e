import {createLighthouse, listPoints} from '@veduta/painter/models/archetypes';

export const pontaVerdeLighthouse = createLighthouse({
  site: 'offshore',
  palette: {wall: 0xfaf8f4, accent: 0xdc3830, roof: 0xdc3830, material: 'concrete'},
  base: {size: 7, plan: 'round', height: 3, taper: 0.8, color: 'granite'},
  shaft: {size: 4.4, height: 17, taper: 1, pattern: 'bands'},
  volumes: {
    jangadas: [
      {x: 9, z: 3, repeat: 'x', size: [6, 2], plan: 'lens', height: 0.6, color: 'wood'},
      {outline: listPoints([-2, 0.6], [3, 1.4], [-1, 9]), depth: 0.2, color: 0xf8c838},
    ],
  },
});
