import {createBuilding} from '@veduta/painter/models/archetypes';

export const buonconsiglioCastle = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0d0b8, roof: 0xa87058, arch: 'ogee'},
  volumes: {
    oldCastle: [
      {x: -10, size: [15, 11], height: 11, facade: 'slits', pattern: 'ashlar'},
      {height: 3.4, facade: 'loggia', bays: 9},
      {height: 1.6, parapet: 'battlements'},
    ],
    keep: [
      {x: -12, z: -2, size: 7, sides: 16, height: 24, pattern: 'ashlar'},
      {height: 2, facade: 'belfry', roof: {type: 'pyramid', height: 1.4}},
    ],
    palace: [{x: 7, size: [19, 10], height: 12, facade: 'windows', roof: {type: 'hip', height: 2.6}}],
    wall: [{z: 10, size: [36, 1.4], height: 4.4, pattern: 'ashlar', parapet: 'battlements'}],
    bastions: [{x: -17, z: 10, row: {count: 3, step: [17, 0, 0]}, size: 5, sides: 12, height: 5.4, pattern: 'ashlar', roof: {type: 'pyramid', height: 1.6}}],
  },
});
