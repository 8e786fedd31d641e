import {createBuilding} from '@veduta/painter/models/archetypes';

export const flyer = createBuilding({
  palette: {wall: 0xf0f2f4, accent: 0x88b4d0, roof: 0x88b4d0, material: 'metal'},
  volumes: {
    terminal: [{size: [26, 16], plan: 'round', height: 4.6, facade: 'ribbons'}],
    wheel: [{y: 1, part: 'wheel', height: 42, color: 'white'}],
    palms: [{x: 14, z: 6, repeat: 'x', part: 'palm', height: 8}],
  },
});
