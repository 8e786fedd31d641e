import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const moulinRouge = createBuilding({
  floodlight: 0xff6a5c,
  yaws: [0],
  palette: {wall: 0xd03034, roof: 0xa82830, trim: 0xf4e4cc, accent: 0xff4840, material: 'plaster'},
  volumes: {
    foyer: [
      {size: [26, 12], height: 4, facade: 'loggia', bays: 7},
      {height: 3, roof: {type: 'slab', height: 0.3, color: 0x8890a0}},
    ],
    mill: [{on: 'foyer', z: 1, size: 8, sides: 16, height: 11, taper: 0.8, facade: 'windows', bays: 6, rows: 2, roof: {type: 'pyramid', height: 5}, finial: 'ball'}],
    sails: [{x: 7, y: 11, z: 5.4, roll: 45, repeat: 'x', size: [2.6, 0.3], height: 19.8, facade: 'lattice', rows: 10, color: 'trim'}],
    spars: [{y: 18, z: 5.8, repeat: 'x', path: listPoints([-7.4, -7.4, 0], [7.4, 7.4, 0]), thickness: 0.6, color: 'neon'}],
    hub: [{y: 16.9, z: 5.3, part: 'sphere', height: 2.2, color: 'gold'}],
    house: [{on: 'foyer', x: -9, z: -1, size: [7, 9], height: 5, color: 'trim', facade: 'windows', roof: {type: 'mansard', height: 2.4, color: 0x687488}}],
    turret: [{on: 'foyer', x: 10, size: 4, sides: 8, height: 6, color: 'trim', facade: 'arches', roof: {type: 'spire', height: 4, color: 0x687488}}],
  },
  features: [{type: 'panel', on: 'foyer', size: [20, 1.4], y: 4.8, color: 'neon'}],
});
