import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xccbc98, roof: 0xb87858},
  volumes: {
    nave: [{z: -4, size: [13, 20], height: 13, facade: 'arches', rows: 2, roof: {type: 'gable', height: 3}}],
    wings: [
      {z: 5, size: [36, 6], height: 9, facade: 'windows'},
      {height: 2.6, facade: 'loggia', parapet: 'pinnacles', roof: {type: 'hip', height: 1.6}},
    ],
    obradoiro: [
      {z: 8, size: [8.6, 3], height: 4},
      {height: 14, facade: 'pairedColumns', rows: 2, bays: 3, corners: 'statues'},
      {size: [4.6, 2], height: 5, facade: 'arches', bays: 1, corners: 'pinnacles'},
      {size: [2.8, 1.6], height: 3.6, facade: 'niches', bays: 1, roof: {type: 'bellDome', height: 1.6, color: 'wall'}, finial: 'cross'},
    ],
    towers: [
      {x: 7, z: 7, repeat: 'x', size: 5.6, height: 20, facade: 'blindArches', rows: 3, bays: 2, parapet: 'urns'},
      {size: 4.6, height: 6, facade: 'belfry', bays: 2, corners: 'pinnacles'},
      {size: 3.4, sides: 8, height: 3.6, facade: 'belfry', corners: 'pinnacles', roof: {type: 'helm', height: 7, color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'stairs', on: 'obradoiro', size: [11, 4]},
    {type: 'portal', on: 'obradoiro', size: [3, 5], y: 4, z: 0.4},
    {type: 'archedWindow', on: 'obradoiro', size: [3, 7], y: 10.4, z: 0.4},
  ],
});
