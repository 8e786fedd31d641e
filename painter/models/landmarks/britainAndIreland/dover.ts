import {createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xb4ac98, trim: 0xe4dcc4, accent: 0xd4c8ac},
  volumes: {
    cliffs: [{part: 'rock', size: [44, 32], height: 12, color: 0xfaf8f0}],
    bailey: [{y: 11.8, size: [22, 17], sides: 8, thickness: 1.2, height: 4, pattern: 'ashlar', parapet: 'battlements', corners: 'bastions'}],
    keep: [{y: 11.8, size: 9, height: 11, facade: 'slits', pattern: 'bands', parapet: 'battlements', flag: 'GB'}],
    turrets: [{x: 4, y: 11.8, z: 4, repeat: 'xz', size: 2.4, height: 13.4, pattern: 'quoins', parapet: 'battlements'}],
  },
});
