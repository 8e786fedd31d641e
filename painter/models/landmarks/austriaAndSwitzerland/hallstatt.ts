import {createBuilding} from '@veduta/painter/models/archetypes';

export const lakesideChurch = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xd0c8b8, roof: 0x687078, accent: 0x486c48},
  volumes: {
    nave: [{x: -2, size: [13, 8], height: 7.4, facade: 'arches', pattern: 'ashlar', roof: {type: 'gable', height: 4.6}}],
    steeple: [
      {x: 6, z: 1, size: 4, height: 13, pattern: 'ashlar', facade: 'slits'},
      {height: 3, facade: 'clocks'},
      {height: 4, facade: 'belfry', bays: 2, parapet: 'gables', roof: {type: 'spire', height: 14, sides: 8}, finial: 'cross'},
    ],
    inn: [
      {x: -13.4, z: 2, size: [7, 8], height: 5, color: 0xf4d890, facade: 'shuttered'},
      {height: 2.6, color: 'wood', facade: 'balconies', roof: {type: 'gable', height: 3.4}},
    ],
    boathouses: [
      {x: -6, z: 8, row: {count: 2, step: [5, 0, 0]}, size: [4.2, 5], height: 2.6, color: 'wood', facade: 'gate', hasCornice: false, roof: {type: 'gable', height: 1.8}},
    ],
  },
});
