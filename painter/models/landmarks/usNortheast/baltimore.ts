import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const nationalAquarium = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xd0ccc4, glass: 0x6cb4b8, material: 'concrete'},
  volumes: {
    mainPavilion: [
      {x: -8, size: [20, 14], height: 2.4, facade: 'ribbons'},
      {height: 8.6, pattern: 'ashlar'},
      {height: 12, taper: [0.02, 0.5], shift: [-7, -3], facade: 'curtainWall'},
    ],
    marinePavilion: [
      {x: 13, size: 13, height: 6, facade: 'ribbons'},
      {size: 11, height: 8, taper: 0, facade: 'curtainWall'},
    ],
    footbridge: [{x: 4.2, y: 3.6, size: [5, 2.4], height: 2, facade: 'ribbons'}],
    redSignal: [{x: -16, y: 3.4, z: 7, outline: listPoints([-1, 0], [6, 0], [-1, 6.6]), depth: 0.5, color: 0xd84038}],
    yellowSignal: [{x: -10, y: 3.4, z: 7, outline: listPoints([0, 0], [3, 0], [-4, 6.6], [-7, 6.6]), depth: 0.5, color: 0xf4c838}],
    blueWave: [{x: -7, y: 3.4, z: 7, outline: listPoints([0, 0], [8, 0], [8, 6.6], [-7, 6.6]), depth: 0.5, color: 0x3468b8}],
  },
});

export const bromoSeltzerTower = createBuilding({
  floodlight: 0xa0b8ff,
  palette: {wall: 0xc8a478, trim: 0xdcc8a4, material: 'brick'},
  volumes: {
    tower: [
      {size: 8, height: 27, facade: 'windows', bays: 3},
      {size: 8.8, height: 8.4, facade: 'clocks', parapet: 'machicolations'},
      {size: 6, sides: 8, height: 6, facade: 'belfry', parapet: 'machicolations'},
      {size: 4, height: 2.4, parapet: 'battlements'},
    ],
  },
});

export const washingtonMonument = createBuilding({
  apron: 'round',
  palette: {wall: 0xeeeadf},
  volumes: {
    base: [
      {size: 13, height: 7, pattern: 'ashlar', parapet: 'balustrade'},
      {size: 6.4, height: 2},
      {size: 4.8, plan: 'round', height: 26, taper: 0.84},
      {size: 5.8, sides: 4, height: 0.9},
      {size: 3.6, plan: 'round', height: 2.2, roof: {type: 'dome', height: 1.8, color: 'wall'}},
      {statue: 'figure', height: 5, color: 'white', rightArm: 'pointing'},
    ],
  },
  features: [{type: 'portal', on: 'base', size: [2.6, 4.4], faces: 'all'}],
});
