import {createBuilding} from '@veduta/painter/models/archetypes';

export const coltejerBuilding = createBuilding({
  palette: {wall: 0xdcd4c4, roof: 0xccc4b4, material: 'concrete'},
  volumes: {
    podium: [{size: [20, 16], height: 4, facade: 'ribbons'}],
    tower: [
      {size: [11, 13], height: 42, facade: 'piers'},
      {height: 15, taper: [0.06, 1], flag: 'CO'},
    ],
    needleEye: [{y: 46, size: [8.4, 6], height: 2.6, color: 'dark'}],
  },
});

export const palaceOfCulture = createBuilding({
  palette: {wall: 0xece8dc, accent: 0x686468, roof: 0x787c84, arch: 'pointed'},
  volumes: {
    wings: [{size: [32, 11], height: 13, facade: 'arches', rows: 3, pattern: 'checker', stripeCount: 36, parapet: 'pinnacles', roof: {type: 'gable', height: 3.4}}],
    rotunda: [
      {z: 3, size: 13, height: 16, facade: 'arches', rows: 3, pattern: 'checker', stripeCount: 20, corners: 'pinnacles'},
      {size: 10.6, sides: 8, height: 3, facade: 'oculi', roof: {type: 'pointedDome', height: 7, ribs: 'trim'}, finial: 'lantern'},
    ],
  },
  features: [
    {type: 'tracery', on: 'rotunda', size: [5, 9], y: 5.6, z: 0.2},
    {type: 'portal', on: 'rotunda', size: [3.6, 4.8], z: 0.2},
  ],
});
