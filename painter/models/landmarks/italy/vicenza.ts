import {createBuilding} from '@veduta/painter/models/archetypes';

export const villaRotonda = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf2e6cc, roof: 0xc47c58},
  volumes: {
    villa: [
      {size: 17, height: 9.6, facade: 'pedimented', bays: 5},
      {height: 2.4, facade: 'windows', bays: 5, roof: {type: 'pyramid', height: 2.4}},
      {size: 9, plan: 'round', height: 1.8, roof: {type: 'stepped', height: 3}, finial: 'lantern'},
    ],
    porticoes: [
      {z: 10.2, repeat: 4, size: [10, 3.6], height: 2.6},
      {height: 6.6, facade: 'columns', bays: 5, corners: 'statues', roof: {type: 'pediment', height: 2.4, ridge: 'z'}},
    ],
  },
  features: [{type: 'stairs', on: 'porticoes', size: [9, 2.6]}],
});

export const basilicaPalladiana = createBuilding({
  palette: {wall: 0xf0e8d8, roof: 0x80bca8, accent: 0xe0a898},
  volumes: {
    loggias: [
      {size: [30, 16], height: 5, facade: 'loggia', bays: 9},
      {height: 5, facade: 'loggia', bays: 9, parapet: 'statues'},
      {size: [25, 11], height: 3.4, facade: 'oculi', pattern: 'checker', stripeCount: 30, roof: {type: 'dome', height: 5.4, ribs: 'roof'}},
    ],
    bissaraTower: [
      {x: -18, z: 7, size: 3.2, height: 25, color: 0xc07c5c, pattern: 'ashlar'},
      {height: 3.4, color: 0xc07c5c, facade: 'belfry', bays: 2},
      {size: 2.6, sides: 8, height: 4, color: 0xc07c5c, facade: 'belfry', roof: {type: 'dome', height: 2}, finial: 'lantern'},
    ],
  },
  features: [{type: 'clock', on: 'bissaraTower', size: 2.6, y: 15}],
});
