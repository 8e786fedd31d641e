import {createBuilding} from '@veduta/painter/models/archetypes';

export const dubaiFrame = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8b848, accent: 0xf8dc88, material: 'metal'},
  volumes: {
    sill: [{size: [30, 4.4], height: 4, pattern: 'checker', stripeCount: 16}],
    uprights: [{x: 13, y: 4, repeat: 'x', size: 4, height: 40, facade: 'diagrid', rows: 10, color: 'wall'}],
    skyDeck: [{y: 44, size: [30, 4], height: 4.4, pattern: 'checker', stripeCount: 16}],
  },
});
