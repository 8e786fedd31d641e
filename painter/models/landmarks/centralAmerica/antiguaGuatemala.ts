import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const santaCatalinaArch = createBuilding({
  palette: {wall: 0xf4c440, trim: 0xfcf8ec, roof: 0xb86040, material: 'plaster', arch: 'segmental'},
  volumes: {
    arch: [
      {size: [17, 4.4], height: 12, facade: 'gate', opening: [0.66, 0.76], parapet: 'urns'},
      {size: [4.6, 4], height: 4.2, facade: 'clocks'},
      {size: 3.2, sides: 8, height: 2.4, facade: 'belfry', roof: {type: 'dome', height: 1.8, color: 'wall'}, finial: 'spike'},
    ],
    redHouse: [{x: -12, z: 2, size: [7, 16], height: 5, facade: 'windows', rows: 1, color: 0xd06850, roof: {type: 'hip', height: 2}}],
    ochreHouse: [{x: 12, z: -2, size: [7, 12], height: 5, facade: 'windows', rows: 1, color: 0xe8a868, roof: {type: 'hip', height: 2}}],
  },
});

export const aguaVolcano = createMountain({
  cover: 'forest',
  rock: 0x788878,
  treeLine: 30,
  masses: [{profile: listPoints([0, 37], [3, 38], [13, 25], [27, 10], [43, 0])}],
});
