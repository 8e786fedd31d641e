import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const hallgrimskirkja = createBuilding({
  isSacred: true,
  floodlight: 0xf0f0ff,
  palette: {wall: 0xdcdcd8, roof: 0x8894a0, material: 'concrete', arch: 'pointed'},
  volumes: {
    wings: [{z: 12, outline: listPoints([15, 4], [11, 6], [8, 10], [5.6, 16], [4, 23], [3, 30], [0, 30]), depth: 3.6, steps: 17}],
    tower: [
      {z: 12, size: 6, height: 29},
      {height: 4.6, facade: 'belfry', bays: 3},
      {height: 11, taper: 0.12, facade: 'steps', rows: 8, finial: 'cross'},
    ],
    nave: [{z: -0.5, size: [10, 21], height: 10, facade: 'lancets', roof: {type: 'gable', height: 5.5}}],
    sanctuary: [{z: -12, size: 9.5, sides: 16, height: 13, facade: 'arches', roof: {type: 'pointedDome', height: 6.5, ribs: 'roof'}}],
  },
  features: [
    {type: 'portal', on: 'tower', size: [3.2, 5.6]},
    {type: 'tracery', on: 'tower', size: [1.6, 9], y: 8},
    {type: 'clock', on: 'tower', size: 2.6, y: 26.6, faces: 'all'},
  ],
});
