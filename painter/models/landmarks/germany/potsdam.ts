import {createBuilding} from '@veduta/painter/models/archetypes';

export const sanssouci = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf4d070, trim: 0xf4ecd8, roof: 0x70b49c, material: 'plaster'},
  volumes: {
    terraces: [
      {size: [40, 28], height: 2, color: 0xc8c0a0, facade: 'arches', roof: {type: 'slab', height: 0.2, color: 'lawn'}},
      {z: -2.4, size: [39, 23], height: 2, color: 0xc8c0a0, facade: 'arches', roof: {type: 'slab', height: 0.2, color: 'lawn'}},
      {z: -2.4, size: [38, 18], height: 2, color: 0xc8c0a0, facade: 'arches'},
    ],
    stairs: [{y: 5.7, z: 4.8, row: {count: 11, step: [0, -0.57, 1.2]}, size: [6, 2.4], height: 0.7, color: 'trim', hasCornice: false}],
    palace: [{on: 'terraces', z: -4, size: [35, 7], height: 5.6, facade: 'pilasters', parapet: 'urns', roof: {type: 'hip', height: 1.6}}],
    rotunda: [
      {on: 'terraces', z: -1.6, size: 9, sides: 12, height: 6.4, facade: 'pilasters'},
      {size: 8, height: 1, roof: {type: 'dome', height: 4, dormers: 1}},
    ],
  },
});
