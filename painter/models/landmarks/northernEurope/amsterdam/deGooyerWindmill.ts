import {createBuilding} from '@veduta/painter/models/archetypes';

export const deGooyerWindmill = createBuilding({
  palette: {wall: 0xa8644c, trim: 0xf4f0e4, roof: 0x7c705c, material: 'brick'},
  volumes: {
    mill: [
      {size: 10, height: 8, taper: 0.94, facade: 'windows', bays: 2},
      {size: 9, sides: 8, height: 4, color: 0x4c544c},
      {size: 14, height: 0.4, color: 'wood', parapet: 'balustrade'},
      {size: 8.6, height: 13, taper: 0.56, bulge: -0.06, color: 'roof', facade: 'slits', roof: {type: 'dome', height: 3, size: 5.8}},
    ],
    sails: [{y: 25.5, z: 4.6, part: 'windmillSails', height: 25}],
    brewery: [{x: 11, size: [12, 8], height: 5, facade: 'windows', roof: {type: 'hip', height: 3, color: 0xc06c48}}],
  },
});
