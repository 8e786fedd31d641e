import {createBuilding} from '@veduta/painter/models/archetypes';

export const laErmita = createBuilding({
  isSacred: true,
  palette: {wall: 0xd4e0ec, trim: 0xfcfcf8, roof: 0x7898b8, arch: 'pointed'},
  volumes: {
    nave: [{size: [12, 19], height: 9, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'gable', height: 5}}],
    tower: [
      {against: 'nave', size: 5.6, height: 14, corners: 'buttresses'},
      {size: 5, height: 4, facade: 'clocks', parapet: 'gables'},
      {size: 4, sides: 8, height: 5.4, facade: 'belfry', corners: 'pinnacles', roof: {type: 'spire', height: 10, ribs: 'white'}, finial: 'cross'},
    ],
    turrets: [{x: 5.6, z: 10, repeat: 'x', size: 2.8, sides: 8, height: 12, facade: 'lancets', rows: 2, roof: {type: 'spire', height: 6, ribs: 'white'}}],
  },
  features: [
    {type: 'portal', on: 'tower', size: [3.4, 5.6]},
    {type: 'rose', on: 'tower', size: 3.4, y: 9.6},
  ],
});
