import {createBuilding} from '@veduta/painter/models/archetypes';

export const hancockCenter = createBuilding({
  palette: {wall: 0x545c68, trim: 0xa4acb4, glass: 0x404c60, material: 'metal'},
  volumes: {
    tower: [
      {size: [16, 11], height: 60, taper: 0.6, facade: 'diagrid', rows: 5},
      {height: 1.4, color: 'white'},
      {size: [7, 4.6], height: 1.6},
    ],
    antennas: [{x: 2.8, y: 63, repeat: 'x', size: 1, plan: 'round', height: 15, taper: 0.3, color: 'white', finial: 'beacon'}],
  },
});
