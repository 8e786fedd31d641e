import {createModeledBridge} from '@veduta/painter/models/archetypes';

export const puenteNuevo = createModeledBridge({
  site: 'gorge',
  length: [22, 28],
  deck: {height: 16, width: 3.6},
  palette: {wall: 0xf0d0a0, trim: 0xf8e4c0},
  volumes: {
    centralArch: [
      {y: -3, size: [8, 3.6], height: 7, facade: 'viaduct', bays: 1, opening: [0.36, 0.82]},
      {height: 10.2, facade: 'viaduct', bays: 1, opening: [0.56, 0.92]},
      {height: 1.8, pattern: 'ashlar', parapet: 'balustrade'},
    ],
    sideArches: [
      {x: 8.3, y: -3, repeat: 'x', size: [8.6, 3.4], height: 12.6, pattern: 'ashlar'},
      {height: 6.4, facade: 'viaduct', bays: 1, opening: [0.5, 0.82], parapet: 'balustrade'},
    ],
    piers: [
      {x: 3.6, y: -3, repeat: 'x', size: [3.2, 6.4], height: 7, pattern: 'rusticated'},
      {size: [2.5, 5.4], height: 5.8, pattern: 'ashlar'},
      {size: [2.1, 4.7], height: 6.1, pattern: 'ashlar'},
    ],
    chamberWindow: [{y: 14.4, size: [0.8, 3.8], height: 1.2, color: 'dark', hasCornice: false}],
    talus: [{x: 9.4, y: -3, z: 1, repeat: 'x', size: [10, 9], sides: 7, height: 11, taper: 0.5, facade: 'cliff', color: 0xb89878}],
  },
});
