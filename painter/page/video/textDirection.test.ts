import {expect, it} from 'vitest';

import {isolateRightToLeftRuns} from '@veduta/painter/page/video/textDirection';

it('isolates an Arabic name of two words from the number after it', () => {
  expect(isolateRightToLeftRuns('14 May · أبو ظبي · 38°')).toBe('14 May · \u2067أبو ظبي\u2069 · 38°');
});

it('leaves left-to-right text unchanged', () => {
  expect(isolateRightToLeftRuns('14 May · Đà Nẵng · 31°')).toBe('14 May · Đà Nẵng · 31°');
});
