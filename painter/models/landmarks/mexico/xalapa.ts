import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf4dc98, trim: 0xfcf8ec, roof: 0xc08060, arch: 'pointed'},
  volumes: {
    nave: [{size: [15, 23], height: 11, facade: 'arches', roof: {type: 'hip', height: 2}}],
    front: [{against: 'nave', size: [10, 2], height: 14, parapet: 'pinnacles', roof: {type: 'gable', height: 3, ridge: 'z'}}],
    clockTower: [
      {x: 7.4, z: 11, size: 5.2, height: 12, facade: 'arches', rows: 2, bays: 1},
      {height: 4.4, facade: 'clocks'},
      {size: 4.6, height: 6, facade: 'belfry', bays: 2, corners: 'pinnacles', roof: {type: 'spire', height: 5, sides: 8, color: 'wall'}, finial: 'cross'},
    ],
    unfinishedTower: [{x: -7.4, z: 11, size: 5.2, height: 12.6, facade: 'arches', rows: 2, bays: 1}],
  },
  features: [
    {type: 'portal', on: 'front', size: [4, 6], y: 1.6},
    {type: 'tracery', on: 'front', size: [3, 4.6], y: 8.6},
    {type: 'stairs', on: 'front', size: [16, 1.6]},
  ],
});
