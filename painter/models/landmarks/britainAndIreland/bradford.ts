import {createBuilding} from '@veduta/painter/models/archetypes';

export const cityHall = createBuilding({
  palette: {wall: 0xd4b47c, roof: 0x6c7884, arch: 'pointed'},
  volumes: {
    hall: [
      {size: [34, 11], height: 7, facade: 'arches', rows: 2},
      {height: 3.4, facade: 'niches', roof: {type: 'hip', height: 4, dormers: 1}},
    ],
    gables: [
      {x: -14, z: 4, row: {count: 3, step: [14, 0, 0]}, size: [6.2, 4.4], height: 11, facade: 'pairedArches', corners: 'pinnacles', roof: {type: 'gable', height: 4.4, ridge: 'z'}},
    ],
    tower: [
      {size: 4.8, height: 25, facade: 'blindArches', bays: 2},
      {height: 4.6, facade: 'clocks'},
      {height: 1.4, taper: 1.25},
      {height: 2.6, facade: 'belfry', bays: 5, parapet: 'battlements'},
      {size: 3.6, height: 5, facade: 'belfry', bays: 1, corners: 'pinnacles', roof: {type: 'pyramid', height: 4}, finial: 'spike'},
    ],
    mirrorPool: [
      {z: 13, size: [22, 11], plan: 'round', height: 0.4, facade: 'basin'},
      {part: 'waterJet', height: 6},
    ],
  },
});
