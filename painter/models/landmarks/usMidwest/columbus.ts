import {createBuilding, createStadium} from '@veduta/painter/models/archetypes';

export const ohioStadium = createStadium({
  palette: {wall: 0xd4ccbc, accent: 0xc03440, roof: 0xb0b4b8},
  bowl: {size: [30, 38], plan: 'horseshoe', height: 10, facade: 'loggia', parapet: 'gallery'},
  field: 'gridiron',
  volumes: {
    endTowers: [{x: 13.4, z: 18.5, repeat: 'x', size: 4, height: 13, facade: 'arches', bays: 1, flag: 'US'}],
    pressBox: [{x: -13.6, y: 10, z: 6, size: [3.4, 18], height: 3.6, facade: 'ribbons'}],
    rotunda: [{z: -19, size: [9, 3], height: 12, facade: 'gate'}],
  },
});

export const leVequeTower = createBuilding({
  floodlight: 0xd8a0ff,
  palette: {wall: 0xe8dec8, roof: 0x9aa8a0},
  volumes: {
    eastWing: [{x: 6, z: 3.5, size: [13, 9], height: 21, facade: 'piers'}],
    northWing: [{x: -5, z: -6, size: [9, 12], height: 21, facade: 'piers'}],
    cornerPiers: [{x: -5, z: 4, size: 10.4, height: 39, facade: 'piers', bays: 7, corners: 'statues'}],
    tower: [
      {x: -5, y: 39, z: 4, size: 9.4, chamfer: 1.6, height: 7, facade: 'piers'},
      {size: 8.2, chamfer: 1.7, height: 5, facade: 'pilasters', bays: 5, corners: 'urns'},
      {size: 6.2, sides: 8, height: 6, facade: 'pilasters', parapet: 'battlements'},
      {size: 4.4, height: 2.6, facade: 'belfry', roof: {type: 'dome', height: 1.6, color: 'trim'}, finial: 'mast'},
    ],
  },
  features: [{type: 'portal', on: 'cornerPiers', size: [4, 5.5]}],
});
