import {createBuilding} from '@veduta/painter/models/archetypes';

export const santoDomingo = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcc898, roof: 0xf0ece0, accent: 0x4074b8},
  volumes: {
    nave: [{x: 6, size: [12, 24], height: 12, pattern: 'ashlar', roof: {type: 'barrel', height: 2, color: 0xb87858}}],
    front: [{against: 'nave', size: [8, 2], height: 15, facade: 'niches', rows: 3, roof: {type: 'pediment', height: 2, ridge: 'z', color: 'wall'}}],
    towers: [
      {x: -0.8, z: 11.4, row: {count: 2, step: [13.6, 0, 0]}, size: 5.6, height: 15, pattern: 'ashlar'},
      {size: 5, height: 5.4, facade: 'belfry', bays: 2, corners: 'urns'},
      {size: 4.4, sides: 16, height: 0.6, roof: {type: 'dome', height: 3, pattern: 'checker'}, finial: 'lantern'},
    ],
    convent: [{x: -12, z: 2, size: [17, 20], thickness: 5, height: 8, facade: 'slits', pattern: 'ashlar'}],
    agaves: [{x: -16, z: 16, row: {count: 4, step: [4, 0, 0]}, size: 0.8, plan: 'star', sides: 7, height: 2, taper: 3.6, color: 0x68a090, hasCornice: false}],
  },
  features: [{type: 'portal', on: 'front', size: [3.4, 5.4], z: 0.3}],
});

export const monteAlban = createBuilding({
  isSacred: true,
  hill: {height: 8, cover: 'grass', summitRadius: 19},
  palette: {wall: 0xccb890},
  volumes: {
    mainPlatform: [{z: -9, size: [16, 9], height: 1.8, tiers: 4, shrink: 0.82, taper: 0.92, pattern: 'ashlar'}],
    sidePlatforms: [{x: 11, z: -1, repeat: 'x', row: {count: 2, step: [0, 0, 8]}, size: 6.4, height: 1.4, tiers: 3, shrink: 0.76, taper: 0.9, pattern: 'ashlar'}],
    observatory: [{z: 4, size: [5, 9], height: 2.6, taper: 0.7, facade: 'steps'}],
  },
  features: [{type: 'stairs', on: 'mainPlatform', size: [6, 6], z: -2.4}],
});
