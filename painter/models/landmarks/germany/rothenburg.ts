import {createBuilding} from '@veduta/painter/models/archetypes';

export const ploenlein = createBuilding({
  yaws: [0],
  palette: {wall: 0xc8b490, roof: 0xbc5c3c, accent: 0x7c4830},
  volumes: {
    house: [
      {z: 5, size: [6, 8], height: 3.6, color: 0xf0c060, facade: 'windows'},
      {size: [6.8, 8.6], height: 5.4, color: 0xf0c060, facade: 'halfTimbered', roof: {type: 'gable', height: 6, ridge: 'z'}},
    ],
    siebersTower: [
      {x: -9, z: -4, size: 6.4, height: 6, facade: 'gate'},
      {height: 15, pattern: 'quoins', facade: 'slits', roof: {type: 'pyramid', height: 6}, finial: 'spike'},
    ],
    kobolzellTower: [
      {x: 8, z: -5, size: 5.4, height: 5, facade: 'gate'},
      {height: 8, pattern: 'ashlar', facade: 'slits', roof: {type: 'pyramid', height: 5}},
    ],
    townWall: [{z: -5, size: [12, 2], height: 6, roof: {type: 'gable', height: 1.4}}],
    greenHouse: [{x: -15.6, z: 2, size: [6, 9], height: 8, color: 0xb8cca0, facade: 'shuttered', roof: {type: 'gable', height: 5, dormers: 1}}],
    fountain: [{z: 12, size: [4, 2.6], height: 1.1, facade: 'basin'}],
  },
  features: [{type: 'clock', on: 'siebersTower', size: 3.4, y: 16.4}],
});
