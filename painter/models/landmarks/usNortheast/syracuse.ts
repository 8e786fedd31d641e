import {createBuilding} from '@veduta/painter/models/archetypes';

export const niagaraMohawkBuilding = createBuilding({
  floodlight: 0xd0a0ff,
  palette: {wall: 0xdcd4c4, trim: 0xd8e0e8, glass: 0x303c50, material: 'metal'},
  volumes: {
    wings: [
      {size: [32, 13], height: 8, facade: 'piers'},
      {size: [23, 12], height: 4.6, facade: 'piers'},
      {size: [15, 11], height: 4, facade: 'piers'},
    ],
    tower: [
      {z: 2.6, size: [8, 9], height: 22, facade: 'fins', color: 'trim'},
      {size: [5.6, 6], height: 4, facade: 'fins', color: 'trim'},
      {size: 3, height: 3.4, facade: 'fins', color: 'trim'},
    ],
    spiritOfLight: [{y: 12, z: 7.6, statue: 'figure', height: 8, hasWings: true, color: 'steel'}],
  },
  features: [{type: 'portal', on: 'tower', size: [4.6, 5], color: 'dark'}],
});
