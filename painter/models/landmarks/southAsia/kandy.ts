import {createBuilding} from '@veduta/painter/models/archetypes';

export const templeOfTheTooth = createBuilding({
  isSacred: true,
  palette: {wall: 0xfaf6ec, roof: 0xac5c40, material: 'plaster'},
  volumes: {
    moat: [{z: 9, size: [34, 12], height: 1.4, thickness: 0.8, parapet: 'battlements'}],
    hall: [{size: [32, 8], height: 7, facade: 'loggia', rows: 2, roof: {type: 'hip', height: 3.4}}],
    octagon: [
      {x: 7, z: 7, size: 12, sides: 8, height: 5, parapet: 'battlements'},
      {size: 9.4, height: 4.6, facade: 'colonnade', roof: {type: 'concave', size: 12.4, height: 6}, finial: 'spike'},
    ],
    relicShrine: [
      {x: -4, z: -8, size: [12, 8], height: 11},
      {height: 2, facade: 'columns', roof: {type: 'curvedHip', height: 4, color: 'gold'}},
    ],
  },
});
