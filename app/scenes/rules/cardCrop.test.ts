import {CARD_CROP_HEIGHT, getCardCropTop} from '@veduta/app/scenes/rules/cardCrop';

const buildName = top => ({left: 0.2, top, width: 0.6, height: 0.05});

test('includes a name that the default crop would cut', () => {
  expect(getCardCropTop(buildName(0.91)) + CARD_CROP_HEIGHT).toBeGreaterThan(0.96);
});

test.each([0.8, 0.945])('keeps the default crop for a name at %f, which it does not cut', top => {
  expect(getCardCropTop(buildName(top))).toBe(getCardCropTop(null));
});
