import {createBuilding} from '@veduta/painter/models/archetypes';

export const clockTower = createBuilding({
  apron: 'round',
  palette: {wall: 0xeedfc0, accent: 0xc89c78, roof: 0xdcd0b8, arch: 'ogee'},
  volumes: {
    tower: [
      {size: 17, sides: 8, height: 1, taper: 0.9, facade: 'steps'},
      {size: 8, height: 6, facade: 'loggia', parapet: 'battlements'},
      {size: 5, height: 4.4, facade: 'arches'},
      {size: 4.2, height: 8, pattern: 'panels'},
      {size: 4.8, sides: 4, height: 4.2, facade: 'clocks', parapet: 'gallery'},
      {size: 2.8, sides: 8, height: 3.2, facade: 'columns', roof: {type: 'bulbousDome', height: 2.4}, finial: 'crescent'},
    ],
    fountains: [{x: 4.2, y: 1, z: 4.2, repeat: 'xz', size: 3.4, sides: 8, height: 4, facade: 'columns', roof: {type: 'bulbousDome', height: 3}, finial: 'spike'}],
    palms: [{x: 12, z: -2, repeat: 'x', part: 'palm', height: 13}],
  },
});
