import {createBuilding} from '@veduta/painter/models/archetypes';

export const cityHall = createBuilding({
  palette: {wall: 0xdcbc90, accent: 0xd06c3c, roof: 0x48a098},
  volumes: {
    base: [{size: [34, 15], height: 5, facade: 'windows'}],
    wings: [
      {x: 10.6, y: 5, repeat: 'x', size: [9, 14], height: 16, facade: 'piers'},
      {size: [7, 11], height: 3, facade: 'piers'},
    ],
    tower: [
      {y: 5, size: [13, 12], chamfer: 1.4, height: 31, facade: 'piers'},
      {size: 10.6, sides: 8, height: 5, facade: 'piers'},
      {height: 1.8, pattern: 'mosaic'},
      {size: 8, height: 2.6, facade: 'arches'},
      {height: 1, pattern: 'mosaic', roof: {type: 'stepped', height: 3, color: 0xe0a850}},
    ],
    entrance: [{z: 8, size: [13, 3], height: 6, facade: 'colonnade', bays: 8}],
  },
});

export const electricTower = createBuilding({
  palette: {wall: 0xf8f6f0, roof: 0xf0f0ea},
  volumes: {
    wing: [{x: 6, z: -3, size: [15, 11], height: 13, facade: 'windows'}],
    tower: [
      {size: 11, sides: 8, height: 26, facade: 'windows', parapet: 'balustrade'},
      {size: 7.4, height: 5.4, facade: 'pilasters', parapet: 'urns'},
      {size: 4.8, sides: 12, height: 4.6, facade: 'colonnade'},
      {size: 2.8, sides: 8, height: 3, facade: 'belfry', roof: {type: 'dome', height: 1.8}, finial: 'ball'},
    ],
  },
});
