import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const royalPavilion = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf0e2c4, roof: 0xe8dcc0, arch: 'ogee'},
  volumes: {
    range: [{size: [30, 9], height: 6.6, facade: 'loggia', parapet: 'battlements'}],
    saloon: [
      {z: 2, size: 10, sides: 12, height: 7, facade: 'loggia'},
      {size: 7, sides: 16, height: 3, facade: 'oculi', roof: {type: 'onionDome', height: 11, ribs: 'trim'}, finial: 'spike'},
    ],
    domes: [{x: 7.6, y: 6.6, z: 2, repeat: 'x', row: {count: 2, step: [4.4, 0, 0]}, size: 3.2, sides: 12, height: 1.6, roof: {type: 'onionDome', height: 5}, finial: 'spike'}],
    tentRooms: [{x: 18, repeat: 'x', size: [8, 11], height: 7.4, facade: 'loggia', roof: {type: 'concave', height: 9, size: 7.4, sides: 12, color: 0xb8c0bc}}],
    minarets: [{on: 'tentRooms', x: 3.7, z: 5.2, repeat: 'xz', size: 0.8, sides: 6, height: 6, roof: {type: 'onionDome', height: 2, size: 1.2}}],
    centralMinarets: [{x: 4.8, y: 6.6, z: 4.6, repeat: 'x', size: 0.9, sides: 6, height: 8, roof: {type: 'onionDome', height: 2.2, size: 1.3}}],
  },
});

export const palacePier = createBuilding({
  site: 'offshore',
  palette: {wall: 0xf8f4ec, roof: 0xd4dce0, accent: 0xd84040},
  volumes: {
    deck: [
      {size: [42, 13], height: 4, facade: 'stilts', color: 'dark'},
      {size: [43, 14], height: 0.5, color: 'wood', parapet: 'balustrade'},
    ],
    arcade: [{on: 'deck', x: -2, size: [18, 8], height: 4, facade: 'arches', corners: 'cupolas', roof: {type: 'barrel', height: 2.6}}],
    dome: [{on: 'arcade', size: 7.6, sides: 12, height: 2.4, facade: 'arches', roof: {type: 'dome', height: 3.6, ribs: 'trim'}, flag: 'GB'}],
    helterSkelter: [{on: 'deck', x: 17, z: -2.6, size: 4.6, plan: 'round', height: 11, taper: 0.55, pattern: 'spiral', roof: {type: 'onionDome', height: 3, color: 'accent'}}],
    carousel: [{on: 'deck', x: 12, z: 3, size: 6, sides: 12, height: 2.6, facade: 'columns', roof: {type: 'pyramid', height: 2, pattern: 'flutes'}}],
    clockTower: [
      {on: 'deck', x: -17.6, size: 3, height: 4.6, facade: 'arcade', bays: 1},
      {height: 2.8, facade: 'clocks', roof: {type: 'bellDome', height: 2.6}, finial: 'spike'},
    ],
  },
});

export const i360 = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xd0d4d8, accent: 0xb8c0c8, material: 'metal'},
  volumes: {
    tower: [
      {size: [18, 12], height: 2.6, facade: 'curtainWall', roof: {type: 'slab', height: 0.4, color: 'white'}},
      {size: 2, plan: 'round', height: 54, pattern: 'bands', stripeCount: 17, finial: 'beacon'},
    ],
    pod: [
      {y: 36, profile: listPoints([1, 0], [4.4, 0.4], [6.2, 1.6]), isSmooth: true},
      {size: 12.4, plan: 'round', height: 2, taper: 0.8, facade: 'curtainWall', roof: {type: 'dome', height: 0.8, color: 'glass'}},
    ],
    tollBooths: [{x: 11, z: -3, repeat: 'x', size: 4, height: 4.4, color: 'white', facade: 'arches', roof: {type: 'hip', height: 1.4}, finial: 'lantern'}],
  },
});
