import {createBuilding} from '@veduta/painter/models/archetypes';

export const farnsworthHouse = createBuilding({
  apron: 'garden',
  palette: {wall: 0xfafaf8, glass: 0x98c0c8, material: 'metal'},
  volumes: {
    floor: [{y: 2.4, size: [32, 12], height: 0.7}],
    rooms: [{x: 4.4, y: 3.1, size: [22.6, 11.4], height: 5, facade: 'curtainWall', bays: 4, rows: 1}],
    roof: [{y: 8.1, size: [32, 12], height: 0.8}],
    columns: [{x: -13.5, z: 6.1, repeat: 'z', row: {count: 4, step: [9, 0, 0]}, size: 0.5, height: 8.8}],
    terrace: [{x: -9, z: 11, size: [20, 8], height: 1, facade: 'stilts'}, {height: 0.5}],
    steps: [{x: -10, y: 1.5, z: 7, size: [5, 2.4], height: 1.2, taper: [1, 0.3], facade: 'steps', rows: 3}],
    maple: [{x: 12, z: -11, part: 'tree', height: 18, size: 13}],
  },
});
