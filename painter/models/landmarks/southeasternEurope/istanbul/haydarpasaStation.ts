import {createBuilding} from '@veduta/painter/models/archetypes';

export const haydarpasaStation = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xdcbc88, roof: 0x646c7c},
  volumes: {
    hall: [
      {size: [28, 12], height: 4, facade: 'arches', pattern: 'rusticated'},
      {height: 9, facade: 'pedimented', roof: {type: 'hip', height: 7, dormers: 1}},
    ],
    turrets: [
      {x: 14, z: 5, repeat: 'x', size: 5.4, sides: 12, height: 13, facade: 'windows', parapet: 'gallery'},
      {size: 4.6, height: 3.4, facade: 'arches', roof: {type: 'concave', height: 6}, finial: 'spike'},
    ],
    clockGable: [{y: 13, z: 4.4, size: [5, 3.6], height: 4.4, facade: 'clocks', roof: {type: 'dutchGable', height: 2.4, ridge: 'z'}}],
  },
});
