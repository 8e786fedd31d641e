import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const turningTorso = createBuilding({
  floodlight: 0xe0e8ff,
  palette: {wall: 0xf2f2ee, glass: 0x587898, material: 'concrete'},
  volumes: {
    core: [{size: 6.4, plan: 'round', height: 62, color: 'glass'}],
    segments: [
      {
        plan: listPoints([-4.4, -4], [4.4, -4], [4.8, 2.6], [0, 7], [-4.8, 2.6]),
        height: 6,
        twist: 10,
        tiers: 9,
        facade: 'grid',
        rows: 3,
        roof: {type: 'slab', height: 0.8, size: [7, 8], color: 'glass'},
      },
    ],
  },
});
