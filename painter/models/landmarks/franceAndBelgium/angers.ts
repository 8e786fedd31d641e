import {createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  apron: 'garden',
  palette: {wall: 0x787470, accent: 0xe4dac0, trim: 0xc8c0ac, roof: 0x606c80},
  volumes: {
    walls: [{size: [34, 22], height: 9, pattern: 'ashlar', roof: {type: 'slab', height: 0.2, size: [30, 18], color: 'lawn'}}],
    towers: [
      {x: -17, z: 11, repeat: 'z', row: {count: 5, step: [8.5, 0, 0]}, size: 6.6, plan: 'round', height: 4, taper: 0.8},
      {height: 8, pattern: 'stripes'},
    ],
    endTowers: [
      {x: 17.4, repeat: 'x', size: 6.6, plan: 'round', height: 4, taper: 0.8},
      {height: 8, pattern: 'stripes'},
    ],
    chapel: [{y: 9, z: -3, size: [11, 5], height: 4.6, color: 'accent', facade: 'lancets', roof: {type: 'gable', height: 4}}],
  },
});
