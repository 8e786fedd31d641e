import {createBuilding} from '@veduta/painter/models/archetypes';

export const gateAndWindmill = createBuilding({
  apron: 'garden',
  palette: {wall: 0xc87c58, accent: 0x54382c, roof: 0xa8503c, trim: 0xf8f0e0, material: 'brick'},
  volumes: {
    gate: [
      {x: -8, size: [22, 7], height: 6, facade: 'viaduct', bays: 2},
      {height: 2.6, facade: 'halfTimbered', roof: {type: 'hip', height: 6, dormers: 1}},
    ],
    mill: [
      {x: 13, size: 10, sides: 8, height: 4.4, facade: 'halfTimbered', parapet: 'gallery'},
      {size: 8, height: 10, taper: 0.6, color: 'trim', roof: {type: 'dome', height: 3}},
    ],
    sails: [{x: 13, y: 15, z: 4, part: 'windmillSails', height: 18}],
  },
});
