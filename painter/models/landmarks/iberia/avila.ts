import {createBuilding} from '@veduta/painter/models/archetypes';

export const walls = createBuilding({
  apron: 'garden',
  palette: {wall: 0xccb08c, roof: 0xb87050},
  volumes: {
    walls: [{size: [38, 24], thickness: 1.8, height: 7, pattern: 'ashlar', parapet: 'battlements'}],
    towers: [{x: 9, z: 12, repeat: 'xz', row: {count: 3, step: [5, 0, 0]}, size: 3.2, sides: 10, height: 9.4, pattern: 'ashlar', parapet: 'battlements'}],
    sideTowers: [{x: 19, z: -6, repeat: 'x', row: {count: 3, step: [0, 0, 6]}, size: 3.2, sides: 10, height: 9.4, pattern: 'ashlar', parapet: 'battlements'}],
    gateTowers: [{x: 3.8, z: 13, repeat: 'x', size: 4.2, sides: 12, height: 13, pattern: 'ashlar', parapet: 'battlements'}],
    gateArch: [{z: 13.6, size: [5, 1.4], height: 12.6, facade: 'viaduct', bays: 1, parapet: 'battlements'}],
    houses: [{x: -11, row: {count: 3, step: [11, 0, 0]}, size: [8, 11], height: 6, color: 'trim', facade: 'windows', roof: {type: 'hip', height: 2.4}}],
  },
  features: [{type: 'portal', on: 'walls', size: [3, 5]}],
});
