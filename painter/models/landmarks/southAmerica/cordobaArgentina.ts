import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe8d4b0, roof: 0xc8a888},
  volumes: {
    nave: [{size: [16, 24], height: 10, facade: 'oculi'}],
    dome: [
      {on: 'nave', z: -5, size: 11, height: 3, corners: 'cupolas'},
      {size: 9.6, sides: 16, height: 3.6, facade: 'pairedColumns', roof: {type: 'dome', height: 6, ribs: 'trim'}, finial: 'lantern'},
    ],
    towers: [
      {x: 7.6, z: 11, repeat: 'x', size: 5.2, height: 11},
      {height: 5, facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 3.8, sides: 8, height: 2.4, facade: 'oculi', roof: {type: 'bellDome', height: 3}, finial: 'cross'},
    ],
    portico: [{z: 13, size: [10, 3.4], height: 9, facade: 'gate', bays: 3, roof: {type: 'pediment', height: 2.6, ridge: 'z'}}],
  },
});

export const capuchinChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xd8b4a0, trim: 0xece0cc, accent: 0xa88c94, roof: 0x98848c, arch: 'pointed'},
  volumes: {
    nave: [{size: [13, 22], height: 12, facade: 'lancets', roof: {type: 'gable', height: 4.6}}],
    front: [{against: 'nave', size: [7, 2], height: 15, facade: 'niches', roof: {type: 'gable', height: 4, ridge: 'z'}}],
    towers: [
      {x: 5.8, z: 11, repeat: 'x', size: 4.8, height: 13, pattern: 'stripes', facade: 'lancets', bays: 1, rows: 2},
      {height: 5.4, facade: 'belfry', bays: 2, corners: 'statues'},
    ],
    spire: [
      {
        x: 5.8,
        y: 18.4,
        z: 11,
        size: 3.8,
        sides: 8,
        height: 5,
        facade: 'belfry',
        corners: 'pinnacles',
        roof: {type: 'spire', height: 12, color: 0xc88c74, ribs: 'trim'},
        finial: 'cross',
      },
    ],
  },
  features: [
    {type: 'rose', on: 'front', size: 4.4, y: 11, z: 0.4},
    {type: 'portal', on: 'front', size: [4.4, 6.6], z: 0.4},
  ],
});
