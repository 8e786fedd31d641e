import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

const PANE = listPoints([1.5, 0], [0, 3.7]);
const INVERTED_PANE = listPoints([0, 0.2], [1.5, 3.9], [-1.5, 3.9]);

export const cardboardCathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xece8e0, material: 'concrete'},
  volumes: {
    nave: [{outline: listPoints([9.6, 0], [0, 23]), depth: 24}],
    tubes: [{z: -12, row: {count: 13, step: [0, 0, 2.05]}, path: listPoints([-9.6, 0, 0], [0, 23, 0], [9.6, 0, 0]), thickness: 0.4, color: 0xd8c4a0}],
    bluePanes: [{x: -5.1, y: 5, z: 12.1, row: {count: 4, step: [1.7, 4, 0]}, outline: PANE, depth: 0.3, color: 0x3878d0}],
    yellowPanes: [{x: -1.7, y: 5, z: 12.1, row: {count: 3, step: [1.7, 4, 0]}, outline: PANE, depth: 0.3, color: 0xf4c838}],
    redPanes: [{x: 1.7, y: 5, z: 12.1, row: {count: 2, step: [1.7, 4, 0]}, outline: PANE, depth: 0.3, color: 0xe04848}],
    cornerPane: [{x: 5.1, y: 5, z: 12.1, outline: PANE, depth: 0.3, color: 0x3878d0}],
    greenPanes: [{x: -3.4, y: 5, z: 12.1, row: {count: 3, step: [3.4, 0, 0]}, outline: INVERTED_PANE, depth: 0.3, color: 0x48b068}],
    pinkPanes: [{x: 1.7, y: 9, z: 12.1, repeat: 'x', outline: INVERTED_PANE, depth: 0.3, color: 0xe880a0}],
    topPane: [{y: 13, z: 12.1, outline: INVERTED_PANE, depth: 0.3, color: 0x48b068}],
    entrance: [{z: 12, size: [14, 0.8], height: 4, facade: 'curtainWall'}],
  },
});
