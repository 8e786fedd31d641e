import {createBuilding} from '@veduta/painter/models/archetypes';

export const sultanMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xf2e4c4, trim: 0xc89860, roof: 0xe8b838, arch: 'ogee', material: 'plaster'},
  volumes: {
    hall: [{size: [22, 18], height: 8, facade: 'arches', rows: 2, parapet: 'battlements'}],
    domeTower: [
      {z: 5.4, size: 10, height: 12, facade: 'arches', bays: 3, rows: 2, corners: 'chhatris'},
      {size: 7.6, plan: 'round', height: 1.6},
      {height: 1, color: 'dark', roof: {type: 'bulbousDome', height: 9.5, size: 8.6, color: 'gold'}, finial: 'crescent'},
    ],
    minarets: [
      {x: 11.5, z: 8.5, repeat: 'xz', size: 2.2, sides: 8, height: 15, parapet: 'gallery'},
      {height: 3, facade: 'belfry', roof: {type: 'bulbousDome', height: 2.6}, finial: 'spike'},
    ],
    palms: [{x: 7, z: 14, repeat: 'x', part: 'palm', height: 9}],
  },
});
