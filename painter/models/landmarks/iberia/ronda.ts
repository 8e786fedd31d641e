import {createBuilding} from '@veduta/painter/models/archetypes';

export const puenteNuevo = createBuilding({
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0xe8c898, roof: 0xc07c54},
  volumes: {
    cliffs: [
      {x: 14.6, z: -3, repeat: 'x', size: [15, 20], chamfer: 4, height: 23, taper: [0.94, 0.84], facade: 'cliff', color: 0xa88060},
      {height: 0.6, taper: 0.94, facade: 'woods'},
    ],
    centralArch: [
      {z: 3, size: [11, 4.6], height: 7, facade: 'viaduct', bays: 1, opening: [0.3, 0.8]},
      {height: 14, facade: 'viaduct', bays: 1, opening: [0.5, 0.9]},
      {height: 2.6, pattern: 'ashlar', parapet: 'balustrade'},
    ],
    sideArches: [
      {x: 8.6, z: 3, repeat: 'x', size: [6.4, 4], height: 15, pattern: 'ashlar'},
      {height: 8.4, facade: 'viaduct', bays: 1, opening: [0.55, 0.8], parapet: 'balustrade'},
    ],
    piers: [{x: 4.4, z: 5.4, repeat: 'x', size: [2.4, 1.6], height: 23.8, pattern: 'ashlar'}],
    houses: [
      {x: 12, y: 22.8, z: -0.4, repeat: 'x', row: {count: 2, step: [5.4, 0, -1]}, size: 5, height: 4.6, color: 'white', facade: 'windows', roof: {type: 'hip', height: 1.6}},
    ],
    upperHouses: [{x: 14, y: 22.8, z: -7, repeat: 'x', size: [9, 5], height: 7, color: 'white', facade: 'windows', roof: {type: 'gable', height: 1.8}}],
    thicket: [{x: 7, z: 8, repeat: 'x', row: {count: 3, step: [5.4, 0, 0]}, part: 'tree', height: 6}],
  },
  features: [{type: 'window', on: 'centralArch', size: [1.2, 1.6], y: 21.2}],
});
