import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const goldenMount = createBuilding({
  isSacred: true,
  hill: {height: 6, cover: 'forest', summitRadius: 15},
  palette: {wall: 0xf6f0e2, roof: 0xb84c38, material: 'plaster'},
  volumes: {
    mount: [
      {size: 23, sides: 16, height: 3.6, tiers: 2, shrink: 0.88, taper: 0.96, parapet: 'battlements'},
      {size: 14, sides: 4, height: 4, facade: 'windows', roof: {type: 'slab', height: 0.6}},
      {size: 8, plan: 'redented', height: 2, taper: 0.85, color: 'gold'},
      {profile: listPoints([3.4, 0], [2.8, 1.4], [2.4, 4], [1.1, 5], [1.2, 6], [0.6, 8], [0, 14]), color: 'gold'},
    ],
    cornerChedis: [{x: 5.8, z: 5.8, y: 11.8, repeat: 'xz', profile: listPoints([1, 0], [0.7, 1.4], [0.3, 2], [0, 4]), color: 'gold'}],
  },
});
