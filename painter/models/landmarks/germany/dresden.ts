import {createBuilding} from '@veduta/painter/models/archetypes';

export const frauenkirche = createBuilding({
  isSacred: true,
  palette: {wall: 0xe8d4a8, roof: 0xe0cca0, accent: 0x5c5650},
  volumes: {
    church: [
      {size: 20, chamfer: 3.5, height: 14, facade: 'pilasters', bays: 5, pattern: 'speckle', roof: {type: 'concave', height: 6, size: 19, sides: 16}},
      {size: 12.8, sides: 16, height: 3.4, facade: 'windows', bays: 8, roof: {type: 'dome', height: 9.6, ribs: 'trim', dormers: 2}},
      {size: 4.6, sides: 8, height: 1, parapet: 'gallery'},
      {size: 3.6, height: 4.6, facade: 'belfry', roof: {type: 'bellDome', height: 4}, finial: 'cross'},
    ],
    gabledBays: [{z: 6.4, repeat: 4, size: [7, 8.6], height: 14.2, facade: 'pilasters', bays: 1, pattern: 'speckle', roof: {type: 'pediment', height: 2.4}}],
    stairTowers: [
      {x: 7.6, z: 7.6, yaw: 45, repeat: 4, size: 4.6, height: 15, facade: 'arches', bays: 1, rows: 3, pattern: 'speckle'},
      {size: 3.4, height: 4.6, facade: 'belfry', bays: 1, corners: 'urns', roof: {type: 'bellDome', height: 4.6}, finial: 'spike'},
    ],
  },
});
