import {createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xc8c0ac, accent: 0xbca88c},
  volumes: {
    ward: [{size: [34, 14], height: 0.3, color: 'lawn', hasCornice: false}],
    walls: [{size: [36, 16], thickness: 1.8, height: 8.6, pattern: 'bands', stripeCount: 7, parapet: 'battlements'}],
    eagleTower: [{x: -17, z: 4, size: 8.6, sides: 10, height: 15, pattern: 'bands', stripeCount: 9, facade: 'slits', parapet: 'battlements'}],
    eagleTurrets: [{on: 'eagleTower', z: 2.8, repeat: 3, size: 2, sides: 8, height: 5.4, parapet: 'battlements'}],
    towers: [
      {x: -5, z: 7.6, repeat: 'z', row: {count: 3, step: [11.4, 0, 0]}, size: 6, sides: 8, height: 12.4, pattern: 'bands', stripeCount: 9, facade: 'slits', parapet: 'battlements'},
      {x: 1, z: -1, size: 1.9, height: 5, parapet: 'battlements'},
    ],
  },
});
