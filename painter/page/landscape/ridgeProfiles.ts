import type {RidgeType} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import {sampleFractalNoise, sampleNoise, smoothStep} from '@veduta/painter/models/kit';

/** Returns the height of a silhouette above the horizon at `x`, in view units. Each integer `row` gives another silhouette. */
type RidgeProfile = (x: number, row: number) => number;

/** Divides the x axis into cells. `offset` runs from -1 to 1 across each, and `value` is its random number. */
function getCell(x: number, width: number, row: number): {offset: number; value: number} {
  const position = x / width + row * 0.37;
  const index = Math.floor(position);
  return {offset: 2 * (position - index) - 1, value: sampleNoise(index, row)};
}

function getConeHeight(x: number, spacing: number, row: number): number {
  const heights = [-1, 0, 1].map(neighbor => {
    const {offset, value} = getCell(x + neighbor * spacing, spacing, row);
    return 0.5 + 0.5 * value - 0.42 * Math.abs(offset - 2 * neighbor + value - 0.5);
  });
  return Math.max(...heights);
}

function getPeakHeight(x: number, row: number): number {
  return 33 * getConeHeight(x, 36, row) + 4 * getConeHeight(x, 7.3, row + 1) - 2;
}

function getCrownHeight(x: number, width: number, row: number): number {
  const {offset, value} = getCell(x, width, row);
  return width * (0.5 * Math.sqrt(1 - offset ** 2) + 0.45 * value);
}

function getForestHeight(x: number, row: number): number {
  return Math.max(getCrownHeight(x, 4.6, row), getCrownHeight(x, 3.1, row + 1)) * 1.5 + 7 * sampleNoise(x / 19, row) - 1;
}

function getRooftopHeight(x: number, row: number): number {
  const house = getCell(x, 4.4, row);
  const chimney = getCell(x, 0.7, row + 1);
  return 6 + 7 * house.value + Math.min(3.4 * (1 - Math.abs(house.offset)), 1 + 3 * house.value) + (chimney.value > 0.86 ? 1.3 : 0);
}

function getTowerHeight(x: number, row: number): number {
  const {offset, value} = getCell(x, 5.6, row);
  const setbackCount = [0.8, 0.5, 0.07].filter(halfWidth => Math.abs(offset) < halfWidth).length;
  return Math.max(setbackCount > 0 ? value ** 2 * (20 + 3 * setbackCount) + 4 : 0, 5 + 7 * getCell(x, 3.7, row + 1).value);
}

export const RIDGE_PROFILES: Record<RidgeType, RidgeProfile> = {
  snowyPeaks: getPeakHeight,
  peaks: getPeakHeight,
  mesas: (x, row) => 2 + 8 * smoothStep(0.3, 0.62, getConeHeight(x, 30, row)) + 7 * smoothStep(0.6, 0.65, getConeHeight(x, 30, row)),
  hills: (x, row) => 3 + 15 * sampleNoise(x / 34, row) + 2 * sampleFractalNoise(x / 16, row),
  dunes: (x, row) => 9 * getConeHeight(x + 9 * sampleNoise(x / 14, row), 40, row) ** 2 + 3,
  towers: getTowerHeight,
  rooftops: getRooftopHeight,
  forest: getForestHeight,
  plain: (x, row) => 2 + 3 * sampleNoise(x / 45, row),
};
