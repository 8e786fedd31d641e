import {createBuilding, createStadium, listPoints} from '@veduta/painter/models/archetypes';

export const ferreresAqueduct = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0ac68},
  volumes: {
    aqueduct: [
      {size: [24, 2.8], height: 7, facade: 'viaduct', bays: 6},
      {size: [40, 2.2], height: 6.4, facade: 'viaduct', bays: 10},
      {thickness: 0.5, height: 0.9},
    ],
    slopes: [{repeat: 'x', outline: listPoints([-22, 0], [-9, 0], [-14, 8], [-20, 8]), depth: 6, facade: 'woods'}],
    pines: [{x: 18, y: 7.6, z: 2.8, repeat: 'xz', part: 'tree', height: 6}],
  },
});

export const amphitheater = createStadium({
  site: 'waterfront',
  palette: {wall: 0xd8b884, accent: 0xd0b080},
  bowl: {size: [36, 28], plan: 'round', height: 5, facade: 'loggia', bays: 8},
  field: 'sand',
  volumes: {
    churchRuin: [{x: 2, size: [13, 9], plan: 'cross', thickness: 0.9, height: 3.4, pattern: 'ashlar', hasCornice: false}],
    cypresses: [{x: -12, z: -15, row: {count: 4, step: [8, 0, 0]}, part: 'cypress', height: 10}],
  },
});
