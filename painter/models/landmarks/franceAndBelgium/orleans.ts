import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe0d8c4, roof: 0x687484, arch: 'pointed'},
  volumes: {
    aisles: [{size: [16, 25], height: 7, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{on: 'aisles', size: [7, 25], height: 7, facade: 'lancets', roof: {type: 'gable', height: 5}}],
    spire: [{y: 18, z: -5, size: 2.4, sides: 8, height: 5, color: 'roof', facade: 'belfry', roof: {type: 'spire', height: 14}}],
    front: [
      {against: 'aisles', size: [18, 6], height: 15, corners: 'buttresses'},
      {height: 3.4, facade: 'loggia', bays: 13},
    ],
    towers: [
      {on: 'front', x: 6, repeat: 'x', size: 5.6, height: 4.8, tiers: 2, shrink: 0.88, facade: 'belfry', bays: 3, corners: 'pinnacles'},
      {size: 4.2, sides: 12, height: 4.6, facade: 'columns', parapet: 'battlements'},
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [3.8, 7.6], x: [-5.8, 0, 5.8]},
    {type: 'rose', on: 'front', size: 4.2, x: [-5.8, 0, 5.8], y: 11.6},
  ],
});
