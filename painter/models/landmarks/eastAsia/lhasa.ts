import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const potalaPalace = createBuilding({
  isSacred: true,
  yaws: [0],
  palette: {wall: 0xfaf6ec, trim: 0x584440, accent: 0xb04838, material: 'concrete'},
  volumes: {
    hill: [{size: [43, 25], sides: 10, height: 9, taper: [0.86, 0.56], facade: 'cliff', color: 0xa8a07c}],
    westWing: [
      {x: -13.6, y: 5, z: 0.6, size: [10, 10], height: 5, taper: 0.94},
      {height: 5, taper: 0.94, facade: 'windows'},
      {size: [9.2, 9.2], height: 1, color: 'accent'},
    ],
    whitePalace: [
      {x: 10, y: 5, z: 0.6, size: [14, 12], height: 7, taper: 0.94, facade: 'slits', bays: 6},
      {height: 7.4, taper: 0.94, facade: 'windows'},
      {size: [12.8, 11], height: 1.1, color: 'accent'},
      {size: [7, 6], height: 2.6, facade: 'windows', color: 0xf0c860, roof: {type: 'slab', height: 0.7, color: 'accent', size: [7.6, 6.6]}},
    ],
    redPalace: [
      {x: -3, y: 6, z: 1.6, size: [15.6, 13], height: 7, taper: 0.95, facade: 'slits', bays: 7},
      {height: 11.6, taper: 0.92, color: 'accent', facade: 'windows'},
      {size: [14.2, 11.8], height: 1.4, color: 0x743430},
    ],
    goldenRoofs: [
      {on: 'redPalace', x: -4.4, row: {count: 3, step: [4.4, 0, 0]}, size: 2.8, height: 2, color: 'accent', roof: {type: 'curved', height: 2.2, color: 'gold'}, finial: 'spike'},
    ],
    roundBastions: [
      {x: 19, y: 3, z: 2, repeat: 'x', size: 5, plan: 'round', height: 7, taper: 0.88, facade: 'slits'},
      {height: 0.9, color: 'accent'},
    ],
    upperStairs: [{z: 9.4, repeat: 'x', outline: listPoints([-1, 0], [14, 0], [14, 9], [12, 9], [1, 5], [-1, 5]), depth: 2.4}],
    upperCopings: [{z: 10.4, repeat: 'x', path: listPoints([14, 9.2, 0], [12, 9.2, 0], [1, 5.2, 0], [0, 5.2, 0]), thickness: 0.7, color: 'accent'}],
    lowerStairs: [{z: 12, repeat: 'x', outline: listPoints([-1, 0], [16, 0], [16, 0.8], [2, 4.2], [-1, 4.2]), depth: 2.4}],
    lowerCopings: [{z: 13, repeat: 'x', path: listPoints([16, 1, 0], [2, 4.4, 0], [0, 4.4, 0]), thickness: 0.7, color: 'accent'}],
    trees: [{x: 18, z: 11, repeat: 'x', part: 'tree', height: 5}],
  },
});
