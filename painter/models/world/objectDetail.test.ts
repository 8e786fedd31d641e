import {describe, expect, it} from 'vitest';

import {DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {getObjectDetail} from '@veduta/painter/models/world/objectDetail';

describe('getObjectDetail', () => {
  it.each([
    [0.4, 'feature'],
    [1.6, 'trim'],
    [6.4, 'fine'],
  ])('builds a house at a magnification of %d down to its %s parts', (magnification, finestPart) => {
    expect(getObjectDetail(DETAIL_LEVELS.full, magnification, 'house').finestPart).toBe(finestPart);
  });

  it('keeps the trim of a distant landmark', () => {
    expect(getObjectDetail(DETAIL_LEVELS.full, 0.4, 'landmark').finestPart).toBe('trim');
  });

  it('adds the moldings of a landmark that is large in the picture', () => {
    expect(getObjectDetail(DETAIL_LEVELS.full, 0.9, 'landmark', 2).finestPart).toBe('molding');
  });

  it('gives a coarse style no finer parts than its own at a usual size', () => {
    expect(getObjectDetail(DETAIL_LEVELS.medium, 1.6, 'landmark').finestPart).toBe('feature');
  });
});
