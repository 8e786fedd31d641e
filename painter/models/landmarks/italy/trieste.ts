import {createBuilding} from '@veduta/painter/models/archetypes';

export const miramareCastle = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf6f2e8},
  volumes: {
    terrace: [{size: [29, 21], chamfer: 4, height: 4.6, taper: 0.92, facade: 'rampart', color: 0xccc8bc, parapet: 'balustrade'}],
    palace: [{on: 'terrace', x: 2, size: [18, 12], height: 11, facade: 'pairedArches', parapet: 'battlements'}],
    turrets: [{on: 'palace', x: 9, y: -11, z: 6, repeat: 'xz', size: 1.6, sides: 8, height: 13.4, parapet: 'battlements'}],
    tower: [
      {on: 'terrace', x: -8, z: 5, size: 5, height: 15, facade: 'arches', rows: 4, bays: 1},
      {height: 4, facade: 'clocks', parapet: 'machicolations', corners: 'pinnacles'},
    ],
  },
});
