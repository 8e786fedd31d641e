import {describe, expect, it} from 'vitest';

import {createLandGrid} from '@veduta/painter/models/ground/landGrid';
import {RIDGE_TYPES} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import {CAMERAS} from '@veduta/painter/models/scene/camera';
import {getSurroundings, MAX_RIDGE_HEIGHT, sampleRidgeHeights} from '@veduta/painter/page/landscape/landscape';

function listHeights(ridgeType, shoreDistances = null) {
  const layout = {camera: CAMERAS.poster, ground: {shoreDistances}, surroundings: {meander: 8, ridges: [ridgeType, ridgeType, ridgeType]}};
  return [1, 2, 3].flatMap(seed => sampleRidgeHeights(layout, seed, 200).flat());
}

describe('sampleRidgeHeights', () => {
  it.each(RIDGE_TYPES)('keeps %s inside the strip that is drawn', ridgeType => {
    const maxHeight = Math.max(...listHeights(ridgeType));

    expect(maxHeight).toBeGreaterThan(1);
    expect(maxHeight).toBeLessThan(MAX_RIDGE_HEIGHT);
  });

  it('leaves the horizon of open sea empty', () => {
    const sea = createLandGrid(() => -12);

    expect(Math.max(...listHeights('peaks', sea))).toBe(0);
  });
});

describe('getSurroundings', () => {
  it('names the base of a layout that has none', () => {
    expect(() => getSurroundings({base: 'plinth'})).toThrow('"plinth"');
  });
});
