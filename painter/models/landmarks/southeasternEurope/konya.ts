import {createBuilding} from '@veduta/painter/models/archetypes';

export const mevlanaMuseum = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xe0ccac, roof: 0x909ca8, accent: 0x28b4a4},
  volumes: {
    halls: [
      {x: -9, row: {count: 2, step: [10.2, 0, 0]}, size: [10, 12], height: 8, facade: 'arches', rows: 2},
      {size: 9, sides: 8, height: 1.6, roof: {type: 'dome', height: 4, sides: 16}, finial: 'crescent'},
    ],
    tomb: [
      {x: 10.6, size: [8.6, 11], height: 9, facade: 'arches'},
      {size: 6.6, sides: 16, height: 7, color: 0x48ccbc, pattern: 'flutes'},
      {height: 1.2, color: 0x2858a8, roof: {type: 'pyramid', height: 8, color: 'accent', ribs: 'accent'}, finial: 'crescent'},
    ],
    cells: [{x: -12, z: 12, row: {count: 7, step: [4, 0, 0]}, size: 3.9, height: 3, facade: 'windows', roof: {type: 'dome', height: 1.7, sides: 12}}],
    minaret: [
      {x: -14, z: 6.6, size: 1.7, sides: 10, height: 18, parapet: 'gallery'},
      {size: 1.3, height: 3.4, roof: {type: 'spire', height: 5}},
    ],
  },
});
