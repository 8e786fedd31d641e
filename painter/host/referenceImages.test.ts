import {readFile} from 'node:fs/promises';

import {afterAll, beforeAll, expect, it} from 'vitest';

import {measureChangedFraction} from '@veduta/painter/host/testing/images';
import {createSmallPainter} from '@veduta/painter/host/testing/painters';
import {getReferencePath, paintReference, REFERENCE_BRIEFS, REFERENCE_SCALE} from '@veduta/painter/host/testing/referenceImages';

/** Allows for the rounding of other graphics drivers. */
const MAX_CHANGED_FRACTION = 0.02;

let painter;

beforeAll(async () => {
  painter = await createSmallPainter({scale: REFERENCE_SCALE});
});

afterAll(() => painter.close());

it.each(REFERENCE_BRIEFS)('paints the reference image of $style in the $view view', async brief => {
  const changedFraction = await measureChangedFraction(await paintReference(painter, brief), await readFile(getReferencePath(brief)));

  expect(changedFraction, 'If the change is intended, run "npm run references".').toBeLessThan(MAX_CHANGED_FRACTION);
});
