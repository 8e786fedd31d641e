import {createBuilding} from '@veduta/painter/models/archetypes';

export const transporterBridge = createBuilding({
  site: 'offshore',
  floodlight: 0x88b0ff,
  palette: {wall: 0x3878cc, material: 'metal'},
  volumes: {
    towers: [{x: 15, z: 2.6, repeat: 'xz', size: [5, 2], height: 21, taper: [0.25, 0.7], shift: [0, -1], facade: 'lattice', rows: 6}],
    innerCantilevers: [{x: 15, y: 21.4, repeat: 'x', roll: 90, size: [4.6, 3.4], height: 15, taper: [0.4, 1], shift: [-1.4, 0], facade: 'lattice', rows: 5}],
    outerCantilevers: [{x: 15, y: 21.4, repeat: 'x', roll: -90, size: [4.6, 3.4], height: 7, taper: [0.2, 1], shift: [1.8, 0], facade: 'lattice', rows: 3}],
    anchorCables: [{x: 21.8, z: 1.6, repeat: 'xz', size: 0.25, height: 19.4}],
    gondola: [{x: 3, y: 1.6, size: [6, 4.4], height: 1.8, color: 0xf0c838, facade: 'windows'}],
    hangers: [{on: 'gondola', x: 2.6, z: 1.6, repeat: 'xz', size: 0.18, height: 16}],
    quays: [{x: 17.4, repeat: 'x', size: [10, 10], height: 2, facade: 'rampart', color: 'granite'}],
  },
});
