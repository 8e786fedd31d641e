import {createBuilding} from '@veduta/painter/models/archetypes';

export const towers = createBuilding({
  palette: {wall: 0xccb490, roof: 0xbc7450},
  volumes: {
    torreGrossa: [
      {x: -5, z: -3, size: 5.4, height: 30, pattern: 'ashlar', facade: 'slits', bays: 1},
      {height: 2.6, facade: 'belfry', bays: 1, roof: {type: 'pyramid', height: 1.4, size: 3.4}},
    ],
    torreRognosa: [
      {x: 6, z: -6, size: 4.4, height: 26, pattern: 'ashlar'},
      {size: 3, height: 3, facade: 'belfry', bays: 1, roof: {type: 'pyramid', height: 2}},
    ],
    twinTowers: [{x: 11, z: 3, row: {count: 2, step: [4.8, 0, -3]}, size: 3.8, height: 22, pattern: 'ashlar', facade: 'slits', bays: 1}],
    lowerTowers: [{x: -14, z: 4, row: {count: 2, step: [14, 0, 2]}, size: 4, height: 18, color: 0xc0a078, pattern: 'ashlar', facade: 'slits', bays: 1}],
    townHall: [{x: -7, z: 4, size: [10, 7], height: 9, facade: 'pairedArches', parapet: 'battlements'}],
    houses: [{x: 6, z: 5, row: {count: 2, step: [-5, 0, -9]}, size: [8, 7], height: 7, color: 0xc8946c, facade: 'windows', roof: {type: 'hip', height: 1.8}}],
  },
});
