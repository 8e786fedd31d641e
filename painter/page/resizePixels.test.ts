import {expect, it} from 'vitest';

import {resizePixels} from '@veduta/painter/page/resizePixels';

it('enlarges each pixel to a block', () => {
  const target = new Int32Array(16);

  resizePixels(target, {width: 4, height: 4}, Int32Array.of(1, 2, 3, 4), {width: 2, height: 2});

  expect([...target]).toEqual([1, 1, 2, 2, 1, 1, 2, 2, 3, 3, 4, 4, 3, 3, 4, 4]);
});

it('reduces a block to its middle pixel', () => {
  const target = new Int32Array(1);

  resizePixels(target, {width: 1, height: 1}, Int32Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9), {width: 3, height: 3});

  expect([...target]).toEqual([5]);
});
