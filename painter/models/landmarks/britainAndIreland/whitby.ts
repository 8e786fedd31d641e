import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const abbey = createBuilding({
  isSacred: true,
  hill: {height: 7, cover: 'grass', summitRadius: 18},
  palette: {wall: 0xb89c78, trim: 0xc4ac88, arch: 'pointed'},
  volumes: {
    choirWalls: [
      {x: 5, z: 4, repeat: 'z', size: [17, 1], height: 5.4, facade: 'viaduct', bays: 5},
      {height: 3.4, tiers: 2, facade: 'viaduct', bays: 10, opening: [0.5, 0.8]},
    ],
    eastFront: [
      {x: 13.6, yaw: 90, size: [8, 1.1], height: 4.6, tiers: 3, facade: 'viaduct', bays: 3, opening: [0.5, 0.88]},
      {outline: listPoints([4, 0], [0, 5.6]), holes: [listPoints([-0.6, 0.6], [0.6, 0.6], [0.6, 2.6], [0, 3.5], [-0.6, 2.6])], depth: 1},
    ],
    eastTurrets: [{x: 13.6, z: 4.4, repeat: 'z', size: 1.9, sides: 8, height: 16, pattern: 'ashlar', roof: {type: 'spire', height: 3.4, color: 'wall'}}],
    transeptFront: [
      {x: -7, z: 9, size: [7, 1.1], height: 4.2, tiers: 3, facade: 'viaduct', bays: 3, opening: [0.5, 0.88]},
      {outline: listPoints([3.5, 0], [0, 5]), depth: 1},
    ],
    transeptTurrets: [{x: -10.8, z: 9, row: {count: 2, step: [7.6, 0, 0]}, size: 1.7, sides: 8, height: 14.4, pattern: 'ashlar', roof: {type: 'spire', height: 3, color: 'wall'}}],
    brokenNave: [{x: -10, z: -4, outline: listPoints([-6, 0], [6.4, 0], [6.4, 10], [4, 9], [3, 6], [-1, 6.6], [-2, 3], [-6, 2]), depth: 1}],
  },
});
