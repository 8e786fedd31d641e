import {describe, expect, it} from 'vitest';

import {addFlagCloth, addSmokePlume, measureMesh} from '@veduta/painter/models/kit';
import {buildMesh} from '@veduta/painter/models/testing/meshChecks';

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
