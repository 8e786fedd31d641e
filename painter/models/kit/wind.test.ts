import {describe, expect, it} from 'vitest';

import {measureMesh} from '@veduta/painter/models/kit/measure';
import {listPoints} from '@veduta/painter/models/kit/polygons';
import {addFlagCloth, addSmokePlume} from '@veduta/painter/models/kit/wind';
import {buildMesh, listPositions} from '@veduta/painter/models/testing/meshChecks';

const FLAG = {position: [0, 8, 0], width: 3, height: 2, pattern: [[0xff0000, 0xffffff]]};
const CHIMNEY = {position: [0, 8, 0], size: 1};

describe.each([
  {name: 'a flag', addEffect: (builder, wind) => addFlagCloth(builder, FLAG, wind)},
  {name: 'smoke', addEffect: (builder, wind) => addSmokePlume(builder, CHIMNEY, wind)},
])('$name', ({addEffect}) => {
  const buildInWind = wind => buildMesh(builder => addEffect(builder, {yaw: 0, strength: 0.4, phase: 0, ...wind}));

  function getDisplacement(phase) {
    const start = buildInWind({}).positions;
    return Math.max(...buildInWind({phase}).positions.map((value, index) => Math.abs(value - start[index])));
  }

  it('moves as the phase advances', () => {
    expect(getDisplacement(0.1)).toBeGreaterThan(0.1);
  });

  it('ends its loop where it began', () => {
    expect(getDisplacement(1)).toBeLessThan(0.001);
  });

  it('reaches further downwind in a gale than in a calm', () => {
    expect(measureMesh(buildInWind({strength: 1})).maxX).toBeGreaterThan(measureMesh(buildInWind({strength: 0})).maxX);
  });
});

it("draws a flag's charge with a slanted edge, not in cells", () => {
  const triangle = {color: 0xff0000, outline: listPoints([0, 0], [1, 1], [0, 1])};
  const mesh = buildMesh(builder => addFlagCloth(builder, {...FLAG, pattern: {field: [[0]], charges: [triangle]}}, {yaw: 0, strength: 1, phase: 0}));
  const heightsAtFly = listPositions(mesh).flatMap(([x, y], vertex) => (mesh.colors[vertex * 4] === 255 && x > FLAG.width - 0.01 ? [y] : []));
  expect(Math.max(...heightsAtFly) - Math.min(...heightsAtFly)).toBeCloseTo(0);
});
