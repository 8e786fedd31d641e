import {createBuilding} from '@veduta/painter/models/archetypes';

export const saoJorgeCastle = createBuilding({
  hill: {height: 10, cover: 'forest', summitRadius: 18},
  palette: {wall: 0xd4bc90},
  volumes: {
    walls: [{size: [25, 18], thickness: 1.6, height: 7, pattern: 'ashlar', parapet: 'battlements'}],
    towers: [{x: 12, z: 8.6, repeat: 'xz', size: 4.4, height: 10.4, pattern: 'ashlar', facade: 'slits', parapet: 'battlements'}],
    gateTower: [{z: 9.4, size: 5, height: 12, pattern: 'ashlar', parapet: 'battlements', flag: 'PT'}],
    crossWall: [{size: [1.6, 17], height: 6.6, parapet: 'battlements'}],
    keep: [{z: -8, size: 4.6, height: 11, pattern: 'ashlar', roof: {type: 'pyramid', height: 2, color: 0xc86c48}}],
    trees: [{x: 6, repeat: 'x', part: 'tree', height: 9}],
  },
  features: [{type: 'portal', on: 'walls', size: [2.4, 4], x: 5}],
});
