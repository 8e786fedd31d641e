import {createBuilding} from '@veduta/painter/models/archetypes';

export const abbey = createBuilding({
  isSacred: true,
  hill: {height: 5, cover: 'forest', summitRadius: 19},
  palette: {wall: 0xf4c860, trim: 0xfaf4e4, roof: 0xb86044, material: 'plaster'},
  volumes: {
    wings: [
      {x: 9.6, repeat: 'x', size: [5.4, 26], height: 3, facade: 'slits', pattern: 'rusticated', color: 0xd8c4a0},
      {height: 8, facade: 'pilasters', rows: 2, roof: {type: 'hip', height: 3}},
    ],
    church: [{z: -3, size: [9, 20], height: 14.6, facade: 'pilasters', rows: 2, roof: {type: 'gable', height: 3.4}}],
    towers: [
      {x: 3.8, z: 7, repeat: 'x', size: 3.6, height: 15.4, facade: 'pilasters', rows: 3, bays: 1},
      {height: 4.6, facade: 'belfry', bays: 1, roof: {type: 'helm', height: 6.6, sides: 8, color: 'copper', ribs: 'gold'}, finial: 'cross'},
    ],
    dome: [{y: 15, z: -6, size: 8, sides: 8, height: 7, facade: 'arches', roof: {type: 'bellDome', height: 6, color: 'copper'}, finial: 'lantern'}],
    terrace: [
      {z: 14.6, yaw: 180, size: [17, 5], plan: 'crescent', thickness: 1.8, height: 3, pattern: 'rusticated', color: 0xd8c4a0},
      {height: 4.4, facade: 'loggia'},
    ],
    trees: [{x: 14.6, z: -7, repeat: 'x', row: {count: 4, step: [0, 0, 4.6]}, part: 'tree', height: 5}],
  },
});
