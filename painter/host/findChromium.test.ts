import {expect, it} from 'vitest';

import {findChromium} from '@veduta/painter/host/findChromium';

it('uses the executable that CHROMIUM_PATH names', () => {
  expect(findChromium(process.execPath)).toBe(process.execPath);
});

it('names a wrong CHROMIUM_PATH instead of searching elsewhere', () => {
  expect(() => findChromium('/no/such/browser')).toThrow('CHROMIUM_PATH is "/no/such/browser"');
});
