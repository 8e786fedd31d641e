import {createBuilding} from '@veduta/painter/models/archetypes';

export const templeOfZeus = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8d4ac},
  volumes: {
    stylobate: [{size: [38, 18], height: 1, taper: 0.95, facade: 'steps', rows: 2}],
    frontColumns: [{x: 2, y: 1, z: 5, row: {count: 4, step: [4.4, 0, 0]}, part: 'column', size: 2, height: 18, color: 'wall'}],
    middleColumns: [{x: 2, y: 1, z: 0.6, row: {count: 4, step: [4.4, 0, 0]}, part: 'column', size: 2, height: 18, color: 'wall'}],
    rearColumns: [{x: 6.4, y: 1, z: -3.8, row: {count: 3, step: [4.4, 0, 0]}, part: 'column', size: 2, height: 18, color: 'wall'}],
    westColumns: [{x: -16, y: 1, z: 2, row: {count: 2, step: [8, 0, 0]}, part: 'column', size: 2, height: 18, color: 'wall'}],
    architraves: [{x: 8.6, y: 19, z: 0.6, row: {count: 2, step: [0, 0, 4.4]}, size: [15.6, 2], height: 1.7, pattern: 'ashlar', hasCornice: false}],
    crossBeam: [{x: 15.2, y: 19, z: 0.4, size: [2, 10.6], height: 1.9, hasCornice: false}],
    fallenDrums: [{x: -12, y: 2, z: -3, pitch: 80, row: {count: 6, step: [0, 0, 1.8]}, size: 2, plan: 'round', height: 1.3, hasCornice: false}],
  },
});
