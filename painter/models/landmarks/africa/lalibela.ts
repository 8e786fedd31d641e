import {createBuilding} from '@veduta/painter/models/archetypes';

export const stGeorgesChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xcc8864, trim: 0xd8a070, arch: 'ogee'},
  volumes: {
    pit: [{size: [32, 28], plan: 'horseshoe', thickness: 4, height: 9, facade: 'cliff', color: 0xb87858}],
    church: [
      {size: 16, plan: 'cross', height: 1.4},
      {size: 15, height: 4, tiers: 2},
      {height: 4, facade: 'arches', bays: 5},
      {size: 12.6, height: 0.3, color: 0xa06848, hasCornice: false},
    ],
    roofCross: [{y: 13.6, z: 2.6, repeat: 4, size: [1.4, 5.2], height: 0.6, color: 'trim', hasCornice: false}],
  },
  features: [{type: 'portal', on: 'church', size: [2.6, 4], y: 1.4}],
});
