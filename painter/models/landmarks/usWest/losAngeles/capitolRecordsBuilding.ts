import {createBuilding} from '@veduta/painter/models/archetypes';

export const capitolRecordsBuilding = createBuilding({
  palette: {wall: 0xf4f4f0, roof: 0xf4f4f0, glass: 0x48607c, material: 'concrete'},
  volumes: {
    podium: [{size: [22, 17], height: 3.4, facade: 'ribbons'}],
    tower: [
      {y: 3.4, size: 13.4, plan: 'round', height: 1.7, tiers: 11, shrink: 1, color: 'glass', roof: {type: 'slab', height: 0.5, size: 15.6}},
      {size: 11, height: 2.2},
    ],
    needle: [{x: -2, y: 29.6, size: 1.4, sides: 6, height: 14, taper: 0.1, finial: 'beacon'}],
  },
});
