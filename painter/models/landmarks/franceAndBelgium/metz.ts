import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe0b868, roof: 0x78ac98, arch: 'pointed'},
  volumes: {
    aisles: [{size: [32, 13], height: 6, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [
      {size: [34, 7.6], height: 7},
      {height: 11, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'gable', height: 5}},
    ],
    transept: [{x: 10, size: [7.6, 17], height: 17.8, corners: 'buttresses', roof: {type: 'gable', height: 5}}],
    towers: [{x: -5, z: 5.6, repeat: 'z', size: 4.4, height: 25, facade: 'lancets', rows: 3, bays: 2, corners: 'pinnacles'}],
    mutteSpire: [{x: -5, y: 25, z: 5.6, size: 3, sides: 8, height: 4, facade: 'belfry', roof: {type: 'spire', height: 8, color: 'wall'}}],
  },
  features: [
    {type: 'tracery', on: 'transept', size: [5.4, 13], y: 3.6},
    {type: 'portal', on: 'aisles', size: [4, 5.6], x: -13, z: 0.5},
  ],
});

export const templeNeuf = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xa09890, roof: 0x606878},
  volumes: {
    nave: [{z: -3, size: [10, 18], height: 9, facade: 'pairedArches', roof: {type: 'gable', height: 4}}],
    transept: [{size: [18, 8], height: 9.2, facade: 'arches', rows: 2, roof: {type: 'gable', height: 4}}],
    lantern: [{y: 10, size: 8.6, sides: 8, height: 8, facade: 'pairedArches', parapet: 'gables', roof: {type: 'pyramid', height: 7}, finial: 'cross'}],
    apse: [
      {z: 6, size: 8, sides: 12, height: 6, facade: 'arches'},
      {height: 2, facade: 'loggia', roof: {type: 'pyramid', height: 3.4}},
    ],
    turrets: [{x: 5.6, z: 5.6, repeat: 'x', size: 2.8, height: 15, facade: 'pairedArches', roof: {type: 'spire', height: 4.6}}],
    trees: [{x: 9.6, z: 9, repeat: 'x', part: 'tree', height: 8}],
  },
});
