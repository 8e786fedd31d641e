import {createBuilding} from '@veduta/painter/models/archetypes';

export const marischalCollege = createBuilding({
  palette: {wall: 0xd4d6d8, trim: 0xf0f0f0, roof: 0x788490, arch: 'pointed'},
  volumes: {
    quadrangle: [{size: [36, 20], thickness: 5, height: 11, facade: 'mullioned', parapet: 'pinnacles'}],
    piers: [{x: 6, z: 10.2, repeat: 'x', row: {count: 5, step: [3, 0, 0]}, size: 0.8, height: 13, hasCornice: false, roof: {type: 'spire', height: 3, color: 'trim'}}],
    gate: [{z: 8.4, size: [6, 5], height: 15, facade: 'lancets', rows: 3, bays: 2, corners: 'buttresses'}],
    mitchellTower: [
      {z: -7, size: 5.2, height: 24, facade: 'lancets', rows: 3, bays: 2, corners: 'buttresses'},
      {size: 3.6, sides: 8, height: 5, facade: 'belfry', corners: 'pinnacles', roof: {type: 'spire', height: 7, color: 'trim'}},
    ],
    bruce: [
      {x: 6, z: 14, size: [2, 3], height: 2},
      {statue: 'equestrian', height: 4},
    ],
  },
  features: [{type: 'portal', on: 'gate', size: [3.6, 4.4]}],
});
