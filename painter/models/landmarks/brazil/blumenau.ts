import {createBuilding} from '@veduta/painter/models/archetypes';

export const castelinho = createBuilding({
  palette: {wall: 0xfaf0dc, accent: 0x784830, roof: 0xb8543c, material: 'plaster'},
  volumes: {
    house: [
      {size: [20, 12], height: 3.6, facade: 'loggia', color: 0xc8a888},
      {height: 7, facade: 'halfTimbered', roof: {type: 'gable', height: 8, dormers: 2}},
    ],
    gable: [
      {z: 4, size: [11, 6], height: 3.6, facade: 'loggia', bays: 3, color: 0xc8a888},
      {height: 9, facade: 'halfTimbered', roof: {type: 'gable', height: 8, ridge: 'z'}},
    ],
    turrets: [{x: 5.8, y: 3.6, z: 7, repeat: 'x', size: 3.4, sides: 6, height: 11, facade: 'halfTimbered', roof: {type: 'spire', height: 9}, finial: 'spike'}],
  },
  features: [{type: 'clock', on: 'gable', size: 2.6, y: 14.6}],
});
