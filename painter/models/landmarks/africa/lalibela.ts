import {createBuilding} from '@veduta/painter/models/archetypes';

export const stGeorgesChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xcc8864, trim: 0xd8a070, arch: 'ogee'},
  volumes: {
    pit: [{size: [32, 30], chamfer: 5, thickness: 4, height: 7, color: 0xb87858, pattern: 'ashlar', hasCornice: false}],
    church: [
      {size: 16, plan: 'cross', height: 1.4},
      {size: 15, height: 4, tiers: 2},
      {height: 4, facade: 'slits'},
      {size: 12.6, height: 0.3, color: 0xa06848, hasCornice: false},
    ],
    roofCross: [{y: 13.6, z: 2.6, repeat: 4, size: [1.4, 5.2], height: 0.6, color: 'trim', hasCornice: false}],
  },
});
