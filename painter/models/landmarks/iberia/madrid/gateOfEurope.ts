import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const gateOfEurope = createBuilding({
  floodlight: 0,
  palette: {wall: 0xc8ccd0, glass: 0x3c5470, trim: 0xe4e8ec, accent: 0xc03838, material: 'metal'},
  volumes: {
    towers: [{x: 16, repeat: 'x', size: 10, height: 34, shift: [-9, 0], facade: 'curtainWall', roof: {type: 'slab', height: 0.6, color: 'trim'}}],
    frames: [{z: 5.1, repeat: 'xz', path: listPoints([11.4, 0, 0], [11.6, 34, 0], [21, 0, 0], [11, 0.2, 0], [2, 34, 0]), thickness: 0.7, color: 'trim'}],
    belts: [{z: 5.1, repeat: 'xz', path: listPoints([6.5, 17, 0], [16.4, 17, 0]), thickness: 0.7, color: 'trim'}],
    transoms: [{z: 5.05, y: 5.6, repeat: 'xz', row: {count: 4, step: [-2, 7.6, 0]}, path: listPoints([9.5, 0, 0], [19.4, 0, 0]), thickness: 0.35, color: 'accent'}],
  },
});
