import {createBuilding} from '@veduta/painter/models/archetypes';

export const memorialChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xb4a48c, roof: 0x68a898, glass: 0x3858c8, accent: 0x7c8498},
  volumes: {
    ruin: [
      {size: [12, 9], height: 15, pattern: 'ashlar', corners: 'turrets'},
      {size: 8.4, height: 5.4, facade: 'clocks'},
      {size: 8, sides: 8, height: 7, facade: 'belfry', parapet: 'gables'},
      {size: 7, thickness: 0.6, height: 7, taper: 0.62, slope: 4, color: 'roof', hasCornice: false},
    ],
    belfry: [{x: 12, z: 2, size: 6, sides: 6, height: 28, facade: 'grid', bays: 18, rows: 16, color: 'accent', hasCornice: false, finial: 'cross'}],
    newChurch: [{x: -14, z: 2, size: 14, sides: 8, height: 11, facade: 'grid', bays: 40, rows: 7, color: 'accent', hasCornice: false}],
  },
  features: [
    {type: 'portal', on: 'ruin', size: [4.4, 5.6]},
    {type: 'rose', on: 'ruin', size: 6, y: 10.4},
  ],
});
