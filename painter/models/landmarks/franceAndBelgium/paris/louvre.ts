import {createBuilding} from '@veduta/painter/models/archetypes';

export const louvre = createBuilding({
  palette: {wall: 0xe4d0a8, roof: 0x687488, glass: 0x9cd0e8},
  volumes: {
    wings: [{x: 17.4, z: 1, repeat: 'x', size: [5.6, 24], height: 8, facade: 'arches', rows: 2, roof: {type: 'mansard', height: 2.6}}],
    rearWing: [{z: -11, size: [40, 6], height: 8.2, facade: 'arches', rows: 2, roof: {type: 'mansard', height: 2.6}}],
    clockPavilion: [{z: -10.4, size: 8.4, height: 13, facade: 'pairedColumns', rows: 3, bays: 3, roof: {type: 'dome', height: 5.4, ribs: 'trim'}, flag: 'FR'}],
    pavilions: [{x: 17.4, z: 11, repeat: 'xz', size: 7, height: 10, facade: 'pilasters', rows: 2, roof: {type: 'pavilion', height: 4.6, dormers: 1}}],
    pyramid: [{z: 4, size: 17, height: 12, taper: 0, facade: 'curtainWall'}],
    smallPyramids: [{x: 11.4, z: 10, repeat: 'x', size: 3.6, height: 2.6, taper: 0, facade: 'curtainWall'}],
  },
  features: [{type: 'pediment', on: 'clockPavilion', size: [7, 2.2], y: 12.8}],
});
