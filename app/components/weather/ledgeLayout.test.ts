import fc from 'fast-check';

import {getLedgeTop} from '@veduta/app/components/weather/ledgeLayout';

test.each([true, false])('the ledge is 100 points high on a regular phone (hasScene: %s)', hasScene => {
  expect(getLedgeTop({width: 390, height: 761}, hasScene)).toBe(661);
});

test('on any phone, the ledge neither covers the diorama nor leaves a gap under the scene', () => {
  fc.assert(
    fc.property(fc.integer({min: 320, max: 480}), fc.integer({min: 480, max: 1100}), (width, height) => {
      const fractionOfScene = getLedgeTop({width, height}, true) / ((width * 16) / 9);
      expect(fractionOfScene).toBeGreaterThan(0.9);
      expect(fractionOfScene).toBeLessThan(0.98);
    }),
  );
});
