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

export const lakeEolaFountain = createBuilding({
  site: 'waterfront',
  floodlight: 0x90ffd0,
  palette: {wall: 0xe8e4d8, accent: 0x68c8a0, material: 'concrete'},
  volumes: {
    lake: [{size: [32, 28], plan: 'round', height: 0.5, facade: 'basin'}],
    fountain: [
      {size: 16, sides: 12, height: 2.4, facade: 'arcade'},
      {size: 16.6, height: 0.4, roof: {type: 'dome', height: 3.6, color: 'accent', ribs: 'white'}},
      {size: 8, height: 1, roof: {type: 'dome', height: 2.6, color: 'accent', ribs: 'white'}},
      {part: 'waterJet', size: 4, height: 10},
    ],
    jets: [{z: 10, repeat: 10, part: 'waterJet', size: 1.6, height: 6}],
    swanBoats: [{x: 11, y: 0.4, z: 8, repeat: 'x', statue: 'bird', height: 3, color: 'white'}],
  },
});
