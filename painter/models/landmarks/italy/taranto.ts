import {createBuilding} from '@veduta/painter/models/archetypes';

export const aragoneseCastle = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xdcc8a0},
  volumes: {
    walls: [{size: [24, 17], thickness: 4, height: 8, facade: 'slits', pattern: 'ashlar'}],
    towers: [
      {x: 12, z: 8, repeat: 'xz', size: 10.4, sides: 16, height: 3.6, taper: 0.84},
      {height: 5, pattern: 'ashlar', parapet: 'machicolations'},
    ],
    signalStation: [{y: 8, z: 6.4, size: [5, 3], height: 3, facade: 'windows', flag: 'IT'}],
    doricColumns: [
      {x: -20, z: -3, row: {count: 2, step: [0, 0, 4.6]}, size: 2.2, sides: 12, height: 9, taper: 0.75},
      {height: 0.7, taper: 1.6},
      {size: 2.8, sides: 4, height: 0.6},
    ],
  },
});
