import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import type {Volume} from '@veduta/painter/models/archetypes/volumes/stageSpec';

export const faisalMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xf8f6f0, roof: 0xf8f6f0, material: 'concrete'},
  volumes: {
    court: [
      {size: 32, height: 1},
      {size: 22, height: 15, taper: 0, finial: 'crescent'},
    ],
    gables: [{y: 1, z: 9, pitch: -14, repeat: 4, outline: listPoints([11, 0], [0, 9]), depth: 5}],
    gableWindows: [{y: 1.6, z: 11.5, pitch: -14, repeat: 4, outline: listPoints([8, 0], [0, 6.6]), depth: 0.3, facade: 'curtainWall'}],
    minarets: [
      {x: 14, z: 14, repeat: 'xz', size: 1.8, height: 23, taper: 0.85},
      {size: 2.1, height: 2, facade: 'belfry'},
      {size: 1.5, height: 9, taper: 0},
    ],
  },
});

function createPetal(yaw: number, scale: number): Volume<never> {
  const outline = listPoints([1.4, 0], [3.6, 6], [4.2, 11], [2.8, 16], [0, 20]);
  return [
    {yaw, size: 1, height: 1},
    {z: -10, outline: outline.map(([x, y]) => [x * scale, y * scale]), depth: 1.4 / scale},
  ];
}

export const pakistanMonument = createBuilding({
  apron: 'round',
  palette: {wall: 0xdca48c, material: 'concrete'},
  volumes: {
    platform: [
      {size: 28, plan: 'round', height: 1.1, color: 0xe4dcd0},
      {size: 8, plan: 'star', sides: 5, height: 1, color: 'dark'},
      {size: 2.4, height: 4, taper: 0, color: 'steel'},
    ],
    leftPetal: createPetal(75, 1),
    innerLeftPetal: createPetal(25, 1),
    innerRightPetal: createPetal(-25, 1),
    rightPetal: createPetal(-75, 1),
    smallLeftPetal: createPetal(50, 0.6),
    smallMiddlePetal: createPetal(0, 0.6),
    smallRightPetal: createPetal(-50, 0.6),
  },
});
