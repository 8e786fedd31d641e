import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const bomJesus = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xf8f4e8, trim: 0xa09888, roof: 0xc07050, material: 'plaster'},
  volumes: {
    hillside: [{yaw: -90, outline: listPoints([-16, 0], [15, 0], [-3, 14.6], [-16, 14.6]), depth: 19, facade: 'woods'}],
    terraces: [{z: 14, row: {count: 5, step: [0, 3, -3.6]}, size: [15, 5], height: 3, corners: 'statues'}],
    flights: [{z: 16.6, repeat: 'x', row: {count: 5, step: [0, 3, -3.6]}, path: listPoints([1, 0.2, 0], [7.2, 1.6, 0], [1, 3, 0]), thickness: 0.5, color: 'trim'}],
    church: [{y: 14.6, z: -10, size: [8, 11], height: 9, facade: 'pedimented', pattern: 'quoins', roof: {type: 'pediment', height: 2.4}}],
    towers: [
      {x: 5.2, y: 14.6, z: -6, repeat: 'x', size: 3.2, height: 9.4, facade: 'windows', pattern: 'quoins'},
      {height: 3.6, color: 'trim', facade: 'belfry', bays: 1, roof: {type: 'helm', height: 4, color: 'trim'}, finial: 'cross'},
    ],
    trees: [{x: 10, y: 3, z: 11, repeat: 'x', row: {count: 3, step: [0, 4.4, -5.6]}, part: 'cypress', height: 6}],
  },
});
