import fc from 'fast-check';
import {expect, it} from 'vitest';

import {chooseExposure, measureBrightness} from '@veduta/painter/page/styles/miniature/lens/exposure';

const DAY = {darkness: 0, snowCover: 0, rainfall: 0};

it('leaves the transparent sky out of the brightness', () => {
  expect(measureBrightness(Uint8ClampedArray.of(51, 51, 51, 255, 0, 0, 0, 0))).toBeCloseTo(0.2);
});

it('brightens a dark town', () => {
  expect(chooseExposure(0.3, DAY)).toBeGreaterThan(1.3);
});

it('darkens a pale town', () => {
  expect(chooseExposure(0.6, DAY)).toBeLessThan(1);
});

it('keeps a night darker than a day', () => {
  expect(chooseExposure(0.3, {...DAY, darkness: 1})).toBeLessThan(chooseExposure(0.3, DAY));
});

it('exposes snow for white', () => {
  expect(chooseExposure(0.5, {...DAY, snowCover: 1})).toBeGreaterThan(chooseExposure(0.5, DAY));
});

it('stays within one stop for any brightness', () => {
  fc.assert(fc.property(fc.double({min: 0, max: 1, noNaN: true}), brightness => Math.abs(Math.log2(chooseExposure(brightness, DAY))) <= 1));
});
