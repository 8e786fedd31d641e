import {createBuilding} from '@veduta/painter/models/archetypes';

export const castillo = createBuilding({
  isSacred: true,
  site: 'waterfront',
  hill: {height: 6, cover: 'rock', summitRadius: 17},
  palette: {wall: 0xc8c0ac, arch: 'flat'},
  volumes: {
    wings: [{size: [25, 9], height: 4, facade: 'rampart'}],
    temple: [
      {size: [13, 10], height: 8, taper: 0.9, facade: 'rampart'},
      {size: [9, 6], height: 3.6, facade: 'loggia', bays: 3},
      {size: [9.6, 6.6], height: 1.6, taper: 1.05, pattern: 'ashlar'},
    ],
    palms: [{x: 12, z: 7, repeat: 'x', part: 'palm', height: 9, size: 6}],
  },
  features: [{type: 'stairs', on: 'temple', size: [6, 8], z: -0.6}],
});
