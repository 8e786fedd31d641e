import {createBuilding} from '@veduta/painter/models/archetypes';

export const chillonCastle = createBuilding({
  site: 'offshore',
  palette: {wall: 0xdcd0b4, roof: 0x9c6448},
  volumes: {
    ranges: [{size: [30, 17], chamfer: 4, thickness: 4.6, height: 8, facade: 'slits', pattern: 'ashlar', roof: {type: 'gable', height: 3.4}}],
    keep: [{size: [5.4, 6], height: 19, facade: 'slits', pattern: 'ashlar', roof: {type: 'hip', height: 3.6}, flag: 'CH'}],
    towers: [
      {x: -9, z: 8.6, row: {count: 3, step: [8, 0, 0]}, size: 4.4, sides: 12, height: 9, pattern: 'ashlar'},
      {size: 5.2, height: 2.4, facade: 'slits', roof: {type: 'pyramid', height: 5}},
    ],
    gateTower: [{x: 14, z: 3, size: 5, height: 13, facade: 'slits', roof: {type: 'pyramid', height: 4.6}}],
    rock: [{size: [36, 21], sides: 9, height: 1.4, taper: 0.9, facade: 'cliff', color: 'granite'}],
  },
});
