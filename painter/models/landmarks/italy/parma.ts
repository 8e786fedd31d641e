import {createBuilding} from '@veduta/painter/models/archetypes';

export const baptistery = createBuilding({
  isSacred: true,
  palette: {wall: 0xd4b890, roof: 0xb87050, accent: 0xecc0ac},
  volumes: {
    baptistery: [
      {x: 15, z: 3, size: 11, sides: 8, height: 7, color: 'accent', facade: 'blindArches', bays: 8},
      {height: 3, tiers: 4, color: 'accent', facade: 'loggia', bays: 24},
      {height: 3, color: 'accent', facade: 'blindArches', bays: 24, corners: 'pinnacles', roof: {type: 'pyramid', height: 1.6, color: 0xa0a8ac}, finial: 'lantern'},
    ],
    cathedral: [
      {x: -11, z: -4, size: [16, 18], height: 7, pattern: 'ashlar'},
      {height: 2.8, tiers: 2, facade: 'loggia', bays: 12},
      {height: 0.4, roof: {type: 'gable', height: 4.6}},
    ],
    campanile: [
      {z: 2.6, size: 4.8, height: 21, color: 0xc08460, facade: 'blindArches', rows: 4, bays: 2},
      {height: 4, color: 0xc08460, facade: 'belfry', bays: 3, corners: 'pinnacles', roof: {type: 'spire', height: 6, sides: 12, size: 3.6}, finial: 'spike'},
    ],
  },
  features: [
    {type: 'portal', on: 'cathedral', size: [2.8, 5], x: [-5, 0, 5]},
    {type: 'portal', on: 'baptistery', size: [3.4, 5.6]},
  ],
});
