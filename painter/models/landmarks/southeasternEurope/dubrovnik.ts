import {createBuilding} from '@veduta/painter/models/archetypes';

export const cityWalls = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xe0d4b8, roof: 0xe07444},
  volumes: {
    walls: [{size: [34, 24], chamfer: 5, thickness: 2, height: 6.5, pattern: 'ashlar', parapet: 'battlements'}],
    mincetaTower: [
      {x: -13, z: -8, size: 10, sides: 14, height: 12, pattern: 'ashlar', parapet: 'battlements'},
      {size: 6.4, height: 6, parapet: 'machicolations', flag: [[0xe03030], [0xffffff], [0x2848a0]]},
    ],
    seaForts: [{x: 14, z: 9, repeat: 'x', size: 9, sides: 14, height: 8, taper: 0.9, facade: 'slits', parapet: 'battlements'}],
    houses: [{x: -8, z: 4.4, repeat: 'z', row: {count: 4, step: [5.6, 0, 0]}, size: [4.8, 6.4], height: 7, facade: 'windows', roof: {type: 'hip', height: 2.2}}],
    bellTower: [
      {x: 11, size: 2.4, height: 13},
      {height: 2.6, facade: 'belfry', roof: {type: 'dome', height: 1.6, sides: 8, color: 'wall'}},
    ],
  },
});
