import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import type {Volume} from '@veduta/painter/models/archetypes/volumes/stageSpec';

function createArc(yaw: number, color: number): Volume<never> {
  return [{y: 19.4, yaw, plan: listPoints([11, 0], [10.3, 3.8], [8.4, 7.1], [5.5, 9.5], [4.5, 7.8], [6.9, 5.8], [8.5, 3.1], [9, 0]), height: 3, facade: 'curtainWall', color}];
}

export const aros = createBuilding({
  palette: {wall: 0xb0644c, material: 'concrete'},
  volumes: {
    galleries: [
      {x: 6.6, repeat: 'x', size: [10.4, 23], height: 3, facade: 'curtainWall'},
      {height: 13, pattern: 'ashlar', parapet: 'balustrade'},
    ],
    atrium: [{size: [3, 22], height: 15.6, facade: 'curtainWall'}],
    posts: [{y: 16, z: 10, repeat: 12, size: 0.5, height: 3.4, color: 'white'}],
    redArc: createArc(0, 0xf04848),
    orangeArc: createArc(60, 0xf89838),
    yellowArc: createArc(120, 0xf8e048),
    greenArc: createArc(180, 0x58c868),
    blueArc: createArc(240, 0x4898e8),
    violetArc: createArc(300, 0xb060d0),
  },
});
