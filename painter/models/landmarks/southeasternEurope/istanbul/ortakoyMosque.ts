import {createBuilding} from '@veduta/painter/models/archetypes';

export const ortakoyMosque = createBuilding({
  site: 'waterfront',
  isSacred: true,
  palette: {wall: 0xeee0c6, roof: 0x8894a0},
  volumes: {
    pavilion: [{z: -8, size: [22, 6], height: 7, facade: 'windows', roof: {type: 'hip', height: 1.6}}],
    hall: [
      {size: 13, height: 14, facade: 'arches', rows: 2, bays: 3},
      {size: 12, sides: 16, height: 1.4, roof: {type: 'dome', height: 5.4}, finial: 'crescent'},
    ],
    piers: [
      {x: 6.2, z: 6.2, repeat: 'xz', size: 2.4, height: 14.4, facade: 'blindArches', rows: 2, bays: 1},
      {size: 1.8, sides: 8, height: 2, roof: {type: 'bellDome', height: 1.8, color: 'wall'}},
    ],
    minarets: [
      {x: 9, z: -7, repeat: 'x', size: 1.7, sides: 8, height: 24, parapet: 'gallery'},
      {size: 1.3, height: 5, roof: {type: 'spire', height: 5}, finial: 'spike'},
    ],
  },
});
