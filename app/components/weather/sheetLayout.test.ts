import fc from 'fast-check';

import {getSheetTop} from '@veduta/app/components/weather/sheetLayout';

test.each([true, false])('the sheet is 100 points high on a regular phone (hasScene: %s)', hasScene => {
  expect(getSheetTop({width: 390, height: 761}, hasScene)).toBe(661);
});

test('on any phone, the sheet neither covers the diorama nor leaves a gap under the scene', () => {
  fc.assert(
    fc.property(fc.integer({min: 320, max: 480}), fc.integer({min: 480, max: 1100}), (width, height) => {
      const fractionOfScene = getSheetTop({width, height}, true) / ((width * 16) / 9);
      expect(fractionOfScene).toBeGreaterThan(0.9);
      expect(fractionOfScene).toBeLessThan(0.98);
    }),
  );
});
