import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const penaPalace = createBuilding({
  hill: {height: 10, cover: 'forest', summitRadius: 19},
  palette: {wall: 0xf4c440, accent: 0xd05444, trim: 0xe8dcc8, roof: 0xe8c050, material: 'plaster'},
  volumes: {
    terrace: [{size: [33, 16], chamfer: 4, height: 4.4, facade: 'loggia', parapet: 'battlements'}],
    monastery: [{on: 'terrace', x: 9, size: [11, 9], height: 7, color: 'accent', facade: 'windows', parapet: 'battlements'}],
    clockTower: [
      {on: 'terrace', x: 9, z: -1, size: 4.4, height: 13, color: 'accent', facade: 'slits'},
      {height: 3.6, color: 'accent', facade: 'clocks', parapet: 'battlements', corners: 'cupolas'},
      {size: 2.6, height: 3.6, color: 'accent', parapet: 'battlements'},
    ],
    tiledWing: [{on: 'terrace', x: -1, size: [9, 8], height: 10, color: 0x98a0c8, facade: 'pairedArches', parapet: 'battlements'}],
    minarets: [{on: 'terrace', x: -4.4, z: 4.4, row: {count: 2, step: [6.6, 0, 0]}, size: 2.2, sides: 8, height: 12, facade: 'slits', roof: {type: 'bulbousDome', height: 2.6}}],
    roundTower: [
      {on: 'terrace', x: -10.6, size: 8.6, sides: 14, height: 12, facade: 'windows', bays: 7, parapet: 'machicolations'},
      {size: 6, height: 1.6, roof: {type: 'dome', height: 4}, finial: 'spike'},
    ],
  },
});

export const nationalPalace = createBuilding({
  palette: {wall: 0xf8f4e8, trim: 0xdcc898, roof: 0xc87450, arch: 'pointed', material: 'plaster'},
  volumes: {
    palace: [
      {size: [16, 9], height: 4.6, facade: 'loggia', bays: 4},
      {height: 5, facade: 'pairedArches', rows: 1, parapet: 'battlements', roof: {type: 'hip', height: 3}},
    ],
    manuelineWing: [{x: 13, z: 1, size: [10, 9], height: 10, facade: 'pairedArches', rows: 2, roof: {type: 'hip', height: 3}}],
    heraldryTower: [{x: -12, z: -3, size: 8, height: 13, facade: 'windows', bays: 2, roof: {type: 'pyramid', height: 4}}],
    chimneys: [{x: 4, z: -8, row: {count: 2, step: [7.4, 0, 0]}, size: 7, height: 9}, {profile: listPoints([3.4, 0], [1.9, 8], [0.9, 15], [1.1, 15.4], [0.8, 17])}],
  },
  features: [{type: 'stairs', on: 'palace', size: [13, 1]}],
});
