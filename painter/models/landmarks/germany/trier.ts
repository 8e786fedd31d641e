import {createBuilding} from '@veduta/painter/models/archetypes';

export const portaNigra = createBuilding({
  palette: {wall: 0x908880, trim: 0xa8a094},
  volumes: {
    gate: [
      {size: [13, 9], height: 7.4, facade: 'viaduct', bays: 2},
      {thickness: 1.6, height: 4.6, tiers: 2, facade: 'loggia', bays: 6},
    ],
    westTower: [
      {x: 10, size: [8, 14], chamfer: 2.2, height: 7.4, pattern: 'ashlar'},
      {height: 4.7, tiers: 3, facade: 'loggia', pattern: 'ashlar'},
    ],
    eastTower: [
      {x: -10, size: [8, 14], chamfer: 2.2, height: 7.4, pattern: 'ashlar'},
      {height: 4.7, tiers: 2, facade: 'loggia', pattern: 'ashlar'},
    ],
    apse: [
      {x: -15.6, size: 7, sides: 8, height: 10, pattern: 'ashlar', color: 0xa89880},
      {height: 2, facade: 'loggia', roof: {type: 'pyramid', height: 2}},
    ],
  },
});
