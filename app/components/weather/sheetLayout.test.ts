import fc from 'fast-check';

import {getSheetTop, getTimeChipOffset} from '@veduta/app/components/weather/sheetLayout';
import {DEFAULT_CROPS, getTownCrops} from '@veduta/domain/framing';

test.each([DEFAULT_CROPS, undefined])('the sheet is 100 points high on a regular phone, with or without a scene (%#)', sceneCrops => {
  expect(getSheetTop({width: 390, height: 761}, sceneCrops)).toBe(661);
});

test('a wrapped banner raises the sheet by its extra height', () => {
  expect(getSheetTop({width: 390, height: 761}, DEFAULT_CROPS, 66)).toBe(645);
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
