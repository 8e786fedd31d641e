import {createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  hill: {height: 4, cover: 'grass', summitRadius: 16},
  palette: {wall: 0xb0a898},
  volumes: {
    walls: [{size: [20, 18], sides: 6, thickness: 1.4, height: 8, pattern: 'ashlar', parapet: 'battlements'}],
    towers: [{x: 4, z: 9.4, repeat: 7, size: 3.8, height: 11.6, pattern: 'ashlar', parapet: 'battlements'}],
    keep: [
      {
        size: 7.4,
        height: 20,
        pattern: 'ashlar',
        facade: 'slits',
        bays: 1,
        parapet: 'battlements',
        flag: [
          [0xffffff, 0x2858b0, 0xffffff],
          [0x2858b0, 0x2858b0, 0x2858b0],
          [0xffffff, 0x2858b0, 0xffffff],
        ],
      },
    ],
  },
  features: [{type: 'portal', on: 'walls', size: [2.4, 4]}],
});
