import {expect, it} from 'vitest';

import {cullTriangles} from '@veduta/painter/page/stage/cullTriangles';

/** Its texels are one unit wide. */
const AREA = {x: 5, y: 5, width: 10, height: 10};

function isKept({xs, ys, isDoubleSided = false}) {
  return cullTriangles(Uint32Array.of(0, 1, 2), {viewX: Float32Array.from(xs), viewY: Float32Array.from(ys)}, AREA, AREA, isDoubleSided).length > 0;
}

it.each([
  {name: 'covers one texel center', xs: [1.4, 1.7, 1.4], ys: [1.4, 1.4, 1.7]},
  {name: 'encloses the layer', xs: [-20, 60, -20], ys: [-20, -20, 60]},
  {name: 'faces away but is double-sided', xs: [1, 1, 4], ys: [1, 4, 1], isDoubleSided: true},
  {name: 'reaches behind the camera', xs: [11, 14, NaN], ys: [1, 1, NaN]},
])('keeps a triangle that $name', triangle => {
  expect(isKept(triangle)).toBe(true);
});

it.each([
  {name: 'faces away', xs: [1, 1, 4], ys: [1, 4, 1]},
  {name: 'lies beside the layer', xs: [11, 14, 11], ys: [1, 1, 4]},
  {name: 'lies between two rows of texel centers', xs: [1, 4, 1], ys: [1.7, 1.7, 2.3]},
])('drops a triangle that $name', triangle => {
  expect(isKept(triangle)).toBe(false);
});
