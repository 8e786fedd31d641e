import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const ironPalace = createBuilding({
  apron: 'garden',
  palette: {wall: 0xc8d4b0, trim: 0x487860, roof: 0xa85040, accent: 0xe8c858, material: 'metal'},
  volumes: {
    palace: [
      {size: [28, 13], height: 4.6, facade: 'colonnade'},
      {height: 4.6, facade: 'colonnade', roof: {type: 'hip', height: 3.4}},
    ],
    pavilions: [{x: 13, z: 3, repeat: 'x', size: [6, 9], height: 10, facade: 'arches', rows: 2, pattern: 'panels', roof: {type: 'pavilion', height: 4}}],
    clockTower: [
      {z: 6, size: 5.4, height: 12, facade: 'arches', rows: 2},
      {height: 4, facade: 'clocks', parapet: 'gallery', roof: {type: 'concave', height: 6}, finial: 'spike'},
    ],
  },
});

export const picoDeOrizaba = createMountain({
  cover: 'forest',
  rock: 0x888088,
  treeLine: 13,
  snowLine: 25,
  masses: [{profile: listPoints([0, 43], [2.6, 43], [12, 28], [26, 12], [43, 0]), lean: 3}],
});
