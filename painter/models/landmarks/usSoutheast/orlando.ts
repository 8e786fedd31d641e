import {createBuilding} from '@veduta/painter/models/archetypes';

export const spaceshipEarth = createBuilding({
  apron: 'round',
  floodlight: 0xd098ff,
  palette: {wall: 0xd4d8e0, trim: 0xa8b0bc, material: 'metal'},
  volumes: {
    sphere: [{y: 3.6, part: 'geodesicDome', height: 26, color: 'wall'}],
    legs: [{z: -10, repeat: 3, size: [6, 3.4], height: 9, shift: [0, 3.6]}],
    fountain: [{z: 14, part: 'fountain', size: 7, height: 4}],
    palms: [{x: 13, z: 10, repeat: 'x', part: 'palm', height: 9, size: 6}],
  },
});
