import {createBuilding} from '@veduta/painter/models/archetypes';

export const mazarEQuaid = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xf8f6f0, roof: 0xf8f6f0, arch: 'pointed', material: 'concrete'},
  volumes: {
    terrace: [{size: 30, height: 2, taper: 0.9, facade: 'steps'}],
    tomb: [
      {on: 'terrace', size: 19, height: 15, taper: 0.88, pattern: 'ashlar'},
      {size: 14, plan: 'round', height: 1.6, roof: {type: 'dome', height: 7.4}},
    ],
    palms: [{x: 17, z: 9, repeat: 'xz', part: 'palm', height: 8}],
  },
  features: [{type: 'portal', on: 'tomb', size: [5.4, 11], faces: 'all'}],
});
