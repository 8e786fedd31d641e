import {createBuilding} from '@veduta/painter/models/archetypes';

export const spaceshipWaterTower = createBuilding({
  apron: 'round',
  floodlight: 0xa0ffb8,
  palette: {wall: 0xc8d0d8, accent: 0x60e080, material: 'metal'},
  volumes: {
    saucer: [
      {size: 4, plan: 'round', height: 16},
      {size: 5, sides: 24, height: 3, taper: 4.2},
      {height: 1.6, facade: 'oculi'},
      {height: 2.4, taper: 0.4, roof: {type: 'dome', height: 3.6, color: 'glass'}, finial: 'beacon'},
    ],
    rimLights: [{y: 20.4, z: 10, repeat: 12, part: 'sphere', height: 1.2, color: 'neon'}],
  },
});
