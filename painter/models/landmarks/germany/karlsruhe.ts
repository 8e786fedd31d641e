import {createBuilding} from '@veduta/painter/models/archetypes';

export const palace = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf4d888, trim: 0xf8f2e4, roof: 0x687080, material: 'plaster'},
  volumes: {
    palace: [{size: [19, 7], height: 8.4, facade: 'windows', parapet: 'urns', roof: {type: 'mansard', height: 3}}],
    center: [{z: 1, size: [6.6, 7], height: 9.4, facade: 'pilasters', rows: 2, roof: {type: 'pediment', height: 2, ridge: 'z'}}],
    wings: [{x: 14, z: 6, yaw: -45, repeat: 'x', size: [16, 5], height: 6.4, facade: 'windows', roof: {type: 'mansard', height: 2.8}}],
    tower: [
      {z: -6, size: 5.4, sides: 8, height: 18, facade: 'windows', parapet: 'gallery'},
      {size: 4, height: 3.4, facade: 'arches', roof: {type: 'bellDome', height: 3.4}, flag: [[0xf4c820], [0xd0303c], [0xf4c820]]},
    ],
    lawn: [{z: 12, size: [12, 9], height: 0.3, color: 'lawn', hasCornice: false}],
  },
});
