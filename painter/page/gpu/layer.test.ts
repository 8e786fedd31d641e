import {expect, it} from 'vitest';

import {clipRegion} from '@veduta/painter/page/gpu/layer';

const AREA = {x: 0, y: 0, width: 10, height: 10};

it('cuts a rectangle at the edge of the area', () => {
  expect(clipRegion([{x: 5, y: 1, width: 4, height: 2}], AREA)).toEqual([{x: 4, y: 1, width: 2, height: 2}]);
});

it('drops a rectangle outside the area', () => {
  expect(clipRegion([{x: 0, y: 7, width: 4, height: 4}], AREA)).toEqual([]);
});
