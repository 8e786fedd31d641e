import {createBuilding} from '@veduta/painter/models/archetypes';

export const bealeClockTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xdcb890, trim: 0xf0e4cc, roof: 0xb86444},
  volumes: {
    tower: [
      {size: 8.6, height: 5, pattern: 'rusticated'},
      {size: 7, height: 13, facade: 'slits'},
      {height: 6, facade: 'clocks', parapet: 'gallery'},
      {size: 6.6, height: 4.6, facade: 'arcade', bays: 3, roof: {type: 'pyramid', height: 3, size: 8.6}},
    ],
  },
  features: [{type: 'portal', on: 'tower', size: [3, 4.2], faces: 'all'}],
});
