import {createBuilding} from '@veduta/painter/models/archetypes';

export const university = createBuilding({
  palette: {wall: 0xf6f0e0, trim: 0xdcc8a0, roof: 0xcc7048, material: 'plaster'},
  volumes: {
    palace: [{z: -7, size: [32, 7], height: 9, facade: 'pedimented', roof: {type: 'hip', height: 3.6, dormers: 1}}],
    viaLatina: [
      {against: 'palace', x: 2, size: [24, 2.4], height: 2.6},
      {height: 4, facade: 'columns'},
    ],
    library: [{x: -14, z: 5, size: [6, 17], height: 7.4, facade: 'arches', roof: {type: 'hip', height: 2.6}}],
    tower: [
      {x: -11.6, z: -2.4, size: 4.4, height: 15, color: 'trim', facade: 'slits', pattern: 'ashlar'},
      {height: 4.6, color: 'trim', facade: 'belfry', bays: 1},
      {size: 4, height: 4, color: 'trim', facade: 'clocks', parapet: 'balustrade', flag: 'PT'},
    ],
  },
  features: [
    {type: 'portico', on: 'viaLatina', size: [7, 6], y: 2.6, columns: 4},
    {type: 'stairs', on: 'viaLatina', size: [9, 2.6], z: 3},
  ],
});
