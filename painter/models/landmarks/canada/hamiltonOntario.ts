import {createBuilding} from '@veduta/painter/models/archetypes';

export const dundurnCastle = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf0e4c8, trim: 0xfcf8ec, accent: 0x486450, roof: 0x8c7468},
  volumes: {
    villa: [{size: [24, 12], height: 8.6, facade: 'shuttered', rows: 2, roof: {type: 'hip', height: 2.4}}],
    towers: [{x: 7, z: -4, repeat: 'x', size: 4.4, height: 13.4, facade: 'arches', rows: 3, roof: {type: 'pyramid', height: 1.8, size: 5.8}}],
    wing: [{x: 17, size: [11, 8], height: 5, facade: 'shuttered', roof: {type: 'hip', height: 2}}],
    portico: [{z: 8, size: [10, 4], height: 8.2, facade: 'columns', bays: 4, parapet: 'balustrade'}],
  },
});
