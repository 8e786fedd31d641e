import {createBuilding} from '@veduta/painter/models/archetypes';

export const townHall = createBuilding({
  palette: {wall: 0xe4d8b8, roof: 0x606c80, arch: 'pointed'},
  volumes: {
    hall: [{size: [22, 10], height: 15, facade: 'lancets', rows: 3, bays: 10, parapet: 'pinnacles', roof: {type: 'gable', height: 9, dormers: 3}}],
    cornerTurrets: [
      {x: 11, z: 5, repeat: 'xz', size: 1.9, sides: 8, height: 16},
      {size: 1.6, height: 3, tiers: 2, facade: 'belfry', parapet: 'gallery'},
      {height: 5, taper: 0},
    ],
    gableTurrets: [
      {x: 11, y: 15, repeat: 'x', size: 1.7, sides: 8, height: 8},
      {height: 2.6, tiers: 2, facade: 'belfry', parapet: 'gallery'},
      {height: 5, taper: 0},
    ],
  },
  features: [{type: 'stairs', on: 'hall', size: [7, 1.6]}],
});
