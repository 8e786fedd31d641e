import {createBuilding} from '@veduta/painter/models/archetypes';

export const alcazarDeColon = createBuilding({
  palette: {wall: 0xd8c8a4, trim: 0xe4d8bc},
  volumes: {
    wings: [{x: 12.4, repeat: 'x', size: [9, 12], height: 11, pattern: 'ashlar', facade: 'slits'}],
    loggia: [{size: [16, 11], height: 10.6, facade: 'loggia', rows: 2, bays: 5, parapet: 'pinnacles'}],
    palms: [{x: 17, z: 10, repeat: 'x', part: 'palm', height: 12, size: 7}],
  },
});

export const columbusLighthouse = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xd0ccc4, accent: 0xa8a49c, material: 'concrete'},
  volumes: {
    nave: [
      {size: [44, 13], height: 2.2, facade: 'slits'},
      {x: 2, size: [39, 11.6], height: 2.2, facade: 'slits'},
      {x: 2, size: [34, 10.2], height: 2.2, facade: 'slits'},
      {x: 2, size: [29, 8.8], height: 2.2, facade: 'slits'},
      {x: 2, size: [24, 7.4], height: 2.2, facade: 'slits'},
      {x: 2, size: [19, 6], height: 2.2, facade: 'slits'},
    ],
    transept: [
      {x: 12, size: [11, 30], height: 2.3, tiers: 7, shrink: 0.88, facade: 'slits'},
      {size: 2.4, plan: 'round', height: 2, finial: 'beacon'},
    ],
  },
});
