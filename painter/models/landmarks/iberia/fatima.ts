import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const sanctuary = createBuilding({
  isSacred: true,
  palette: {wall: 0xf4eee0, roof: 0xc88060},
  volumes: {
    basilica: [{z: -11, size: [11, 14], height: 11, facade: 'pilasters', roof: {type: 'gable', height: 3}}],
    colonnade: [{z: 2, size: [42, 13], plan: 'crescent', thickness: 3, height: 5.6, facade: 'loggia', parapet: 'balustrade'}],
    tower: [
      {z: -2.6, size: 6.4, height: 13, corners: 'urns'},
      {size: 5, height: 4.4, facade: 'clocks'},
      {size: 4.6, height: 7, facade: 'belfry', bays: 1, corners: 'pinnacles', roof: {type: 'concave', height: 6.6, color: 'wall'}},
      {profile: listPoints([0.9, 0], [1.7, 1.8], [0.3, 3]), color: 'gold', finial: 'cross'},
    ],
  },
  features: [
    {type: 'stairs', on: 'tower', size: [16, 2.4]},
    {type: 'portal', on: 'tower', size: [3, 5], y: 2.4},
    {type: 'statue', on: 'tower', size: [1.6, 4], y: 8.4},
  ],
});
