import {createBuilding, createStadium, listPoints} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  apron: 'garden',
  palette: {wall: 0xbcb4a0, roof: 0x687480, accent: 0xc84040},
  volumes: {
    green: [{size: [33, 27], height: 0.3, color: 'lawn', hasCornice: false}],
    walls: [{size: [34, 28], thickness: 1.4, height: 4, pattern: 'ashlar', parapet: 'battlements'}],
    keep: [
      {x: 4, z: -3, profile: listPoints([10, 0], [6, 7], [0, 7]), color: 'lawn'},
      {size: 10, sides: 12, thickness: 1, height: 6, pattern: 'ashlar', parapet: 'battlements'},
    ],
    keepGate: [
      {
        x: 4,
        y: 6,
        z: 2,
        size: 3.6,
        height: 10.4,
        facade: 'slits',
        parapet: 'battlements',
        flag: [
          [0xffffff, 0xffffff, 0xffffff],
          [0xffffff, 0xd03038, 0xffffff],
          [0x28984c, 0xd03038, 0x28984c],
          [0x28984c, 0x28984c, 0x28984c],
        ],
      },
    ],
    clockTower: [
      {x: -15, z: 12, size: 4.8, height: 15, facade: 'slits', pattern: 'ashlar'},
      {height: 4.4, facade: 'clocks', color: 0xd8b060, parapet: 'machicolations'},
      {size: 4, height: 2.6, facade: 'belfry', roof: {type: 'pyramid', height: 2.6}},
      {size: 2, height: 1.6, facade: 'belfry', roof: {type: 'spire', height: 3.6}, finial: 'spike'},
    ],
    apartments: [
      {x: -14, z: -1, size: [5.4, 14], height: 8, facade: 'mullioned', parapet: 'battlements'},
      {size: 3, sides: 8, height: 4, roof: {type: 'spire', height: 7}},
    ],
  },
  features: [{type: 'portal', on: 'walls', size: [3, 3.4], x: 4}],
});

export const pierhead = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xcc5438, trim: 0xe07850, roof: 0x687078, material: 'brick'},
  volumes: {
    offices: [{size: [17, 18], height: 10, facade: 'arches', rows: 2, roof: {type: 'hip', height: 5, dormers: 1}}],
    turrets: [{x: 8.2, z: 8.6, repeat: 'xz', size: 2.8, sides: 8, height: 12, facade: 'slits', roof: {type: 'spire', height: 3.6, color: 'wall'}}],
    tower: [
      {z: 8.4, size: 5.6, height: 16, facade: 'pairedArches', bays: 1},
      {height: 5, facade: 'clocks', parapet: 'battlements', corners: 'pinnacles'},
      {size: 3.6, height: 2, facade: 'belfry', roof: {type: 'pyramid', height: 3.4}, finial: 'spike'},
    ],
    chimneys: [{x: 5.4, y: 11, z: 3, repeat: 'xz', size: 1.4, sides: 6, height: 6, pattern: 'stripes'}],
  },
  features: [{type: 'portal', on: 'tower', size: [3, 4.6]}],
});

export const principalityStadium = createStadium({
  palette: {wall: 0xc8ccd0, accent: 0xc83838, roof: 0xe8ecec, material: 'metal'},
  bowl: {size: [34, 27], height: 9, facade: 'ribbons'},
  field: 'soccer',
  canopy: 'ring',
  volumes: {
    masts: [{repeat: 'xz', path: listPoints([15, 0, 12], [20, 24, 16]), thickness: [1.5, 0.4], color: 'white'}],
    stays: [{repeat: 'xz', path: listPoints([5, 10.6, 11], [19.8, 23, 15.8], [14, 10.6, 4], [21, 11, 17], [19.8, 23, 15.8]), thickness: 0.3, color: 'white'}],
    slidingRoofs: [{x: 10, y: 10.6, repeat: 'x', size: [6.6, 20], height: 0.6, color: 'roof', roof: {type: 'barrel', height: 1.2, ridge: 'x'}}],
  },
});
