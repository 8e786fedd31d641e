import {createBuilding} from '@veduta/painter/models/archetypes';

export const verOPeso = createBuilding({
  site: 'waterfront',
  palette: {wall: 0x80b4d8, trim: 0xe4f0f4, roof: 0x7890a8, material: 'metal'},
  volumes: {
    market: [{size: [30, 18], chamfer: 2, height: 6.4, facade: 'arches', roof: {type: 'hip', height: 3}}],
    towers: [
      {x: 13.6, z: 7.6, repeat: 'xz', size: 4.2, sides: 8, height: 10, facade: 'arches', rows: 2, parapet: 'gallery'},
      {size: 3.4, height: 2.4, facade: 'oculi', roof: {type: 'spire', height: 7.4}, finial: 'spike'},
    ],
    stalls: [{x: -9, z: 13, row: {count: 4, step: [6, 0, 0]}, size: 4.6, height: 2.2, facade: 'stilts', color: 'white', roof: {type: 'concave', height: 2.4, color: 'white'}}],
  },
});
