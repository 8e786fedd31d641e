import {createBuilding} from '@veduta/painter/models/archetypes';

export const omarAliSaifuddienMosque = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xfaf8f0, roof: 0xf0c040, arch: 'pointed'},
  volumes: {
    hall: [
      {size: [25, 16], height: 6, facade: 'loggia', corners: 'cupolas'},
      {size: 13, height: 5, facade: 'arches', corners: 'cupolas'},
      {size: 9, sides: 16, height: 3, facade: 'arches', roof: {type: 'bulbousDome', height: 9, color: 'gold'}, finial: 'spike'},
    ],
    minaret: [
      {x: -15, z: -2, size: 3.6, height: 21, facade: 'slits', parapet: 'gallery'},
      {size: 2.6, sides: 8, height: 5, facade: 'belfry', roof: {type: 'bulbousDome', height: 3.2}, finial: 'spike'},
    ],
    lagoon: [{z: 13, size: [28, 9], height: 0.5, facade: 'basin'}],
    barge: [
      {y: 0.4, z: 13, size: [15, 4], plan: 'lens', height: 1.6, taper: 1.25, color: 0xd8c090},
      {size: [5, 2.6], sides: 4, height: 2, facade: 'columns', roof: {type: 'concave', height: 3}},
    ],
  },
});
