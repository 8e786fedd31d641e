import {createBuilding} from '@veduta/painter/models/archetypes';

export const rova = createBuilding({
  hill: {height: 10, cover: 'forest', summitRadius: 14},
  palette: {wall: 0xd8c4a4, roof: 0x687080},
  volumes: {
    palace: [{size: [17, 14], height: 11, facade: 'loggia', rows: 3, roof: {type: 'hip', height: 9, dormers: 2}}],
    towers: [
      {x: 8.4, z: 7, repeat: 'xz', size: 3.4, height: 12, facade: 'slits'},
      {height: 3, facade: 'belfry', parapet: 'balustrade'},
    ],
  },
});
