import {describe, expect, it} from 'vitest';

import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {createLandGrid} from '@veduta/painter/models/ground/landGrid';
import {getMeanderShift, getOuterHeight} from '@veduta/painter/models/ground/surroundings/outerTerrain';

const SHORES = {meander: 12, isIsland: false};
const PLAIN = {shoreDistances: null, shore: null, relief: null};
const RIVER_ALONG_X = {...PLAIN, shoreDistances: createLandGrid((_x, z) => Math.abs(z) - 5)};
const PLATEAU = {...PLAIN, relief: {heights: createLandGrid(() => 20)}};

describe('getOuterHeight', () => {
  it.each([51, 70, 86, -86])('continues a river along its meander at x = %i', x => {
    expect(getOuterHeight(RIVER_ALONG_X, SHORES, [x, getMeanderShift(SHORES.meander, x)])).toBeLessThan(WATER_LEVEL);
  });

  it('is level where the river has swung away', () => {
    expect(getOuterHeight(RIVER_ALONG_X, SHORES, [86, 0])).toBe(0);
  });

  it("meets a hill at its height on the land's outline", () => {
    expect(getOuterHeight(PLATEAU, SHORES, [50, 0])).toBeCloseTo(20);
  });

  it('is under water around an island', () => {
    expect(getOuterHeight(RIVER_ALONG_X, {...SHORES, isIsland: true}, [0, 60])).toBeLessThan(WATER_LEVEL);
  });

  it('runs a hill down to level ground', () => {
    expect(getOuterHeight(PLATEAU, SHORES, [85, 0])).toBe(0);
  });
});
