import fc from 'fast-check';

import {getSceneLift, getSheetTop, getTimeChipOffset} from '@veduta/app/components/weather/sheetLayout';
import {DEFAULT_CROPS, getTownCrops} from '@veduta/domain/framing';

test.each([DEFAULT_CROPS, undefined])('the sheet is 100 points high on a regular phone, with or without a scene (%#)', sceneCrops => {
  expect(getSheetTop({width: 390, height: 761}, sceneCrops)).toBe(661);
});

test('a wrapped banner raises the sheet by its extra height', () => {
  expect(getSheetTop({width: 390, height: 761}, DEFAULT_CROPS, 66)).toBe(645);
});

test.each([
  ['a regular phone', 761, 19],
  ['a short phone', 600, 0],
])('a scene with a low name is lifted on %s of height %i by %i points', (_phone, height, expectedLift) => {
  const crops = {...DEFAULT_CROPS, name: {left: 0.2, top: 0.935, width: 0.6, height: 0.04}};
  expect(getSceneLift({width: 390, height}, crops)).toBe(expectedLift);
});

test('on any phone, the sheet neither covers the diorama nor leaves a gap under the scene', () => {
  fc.assert(
    fc.property(fc.integer({min: 320, max: 480}), fc.integer({min: 480, max: 1100}), fc.nat(200), (width, height, bannerHeight) => {
      const fractionOfScene = getSheetTop({width, height}, DEFAULT_CROPS, bannerHeight) / ((width * 16) / 9);
      expect(fractionOfScene).toBeGreaterThan(0.9);
      expect(fractionOfScene).toBeLessThanOrEqual(1);
    }),
  );
});

describe.each(['illustration', 'pixel', 'papercut'])("the town's name in %s", style => {
  const screenSize = {width: 360, height: 700};
  const sceneHeight = 640;
  const crops = getTownCrops(style);
  const sheetTop = getSheetTop(screenSize, crops);

  test('is above the sheet', () => {
    expect((crops.name.top + crops.name.height) * sceneHeight).toBeLessThan(sheetTop);
  });

  test('starts where the time chip ends', () => {
    expect(sheetTop - getTimeChipOffset(screenSize, sheetTop, crops.name)).toBeCloseTo(crops.name.top * sceneHeight);
  });
});
