import {createBuilding} from '@veduta/painter/models/archetypes';

export const townHall = createBuilding({
  palette: {wall: 0xe0b880, roof: 0x74808c},
  volumes: {
    hall: [{size: [26, 18], height: 10, facade: 'pilasters', rows: 2, parapet: 'urns', roof: {type: 'hip', height: 2}}],
    pavilions: [{x: 10.4, z: 6.6, repeat: 'x', size: 6.6, height: 11, facade: 'pairedColumns', rows: 2, bays: 2, roof: {type: 'pavilion', height: 5, dormers: 1}, finial: 'spike'}],
    tower: [
      {z: 6.6, size: 6.6, height: 15, pattern: 'ashlar', corners: 'urns'},
      {size: 5.4, height: 5.4, facade: 'pairedColumns', bays: 1},
      {size: 4.6, height: 4.2, facade: 'clocks', corners: 'urns'},
      {size: 4, sides: 8, height: 4.6, facade: 'columns', roof: {type: 'dome', height: 2.8, color: 'wall'}, finial: 'lantern'},
    ],
  },
  features: [
    {type: 'portico', on: 'tower', size: [9, 7], y: 2, columns: 4},
    {type: 'stairs', on: 'tower', size: [11, 2], z: 3},
  ],
});
