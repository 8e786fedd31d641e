import {createBuilding} from '@veduta/painter/models/archetypes';

export const conventionCenter = createBuilding({
  site: 'waterfront',
  floodlight: 0xb890ff,
  palette: {wall: 0xdcc8b4, glass: 0x6cb0c8, trim: 0xf0f4f4, material: 'concrete'},
  volumes: {
    hall: [{size: [26, 18], height: 19, pattern: 'ashlar'}],
    atrium: [
      {
        x: -1,
        y: -0.4,
        z: 9.4,
        pitch: -17,
        size: 16,
        plan: 'round',
        height: 23,
        facade: 'curtainWall',
        pattern: 'bands',
        roof: {type: 'slab', height: 0.4, size: 15, color: 'glass'},
      },
    ],
  },
});
