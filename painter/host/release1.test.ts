import {readFile} from 'node:fs/promises';

import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {storedBriefSchema} from '@veduta/domain/brief';
import {parseStoredLayout} from '@veduta/painter/compose/migration/parseStoredLayout';
import {measurePaletteDifference, measureShapeCorrelation} from '@veduta/painter/host/testing/images';
import {createSmallPainter} from '@veduta/painter/host/testing/painters';
import {RELEASE_1_SCENES} from '@veduta/painter/models/scene/testing/release1Scenes';

/** These allow a new finish. The next seed of the same brief correlates below 0.5, and its palette differs by more than 9. */
const MIN_SHAPE_CORRELATION = 0.65;
const MAX_PALETTE_DIFFERENCE = 8.5;

let painter;

beforeAll(async () => {
  painter = await createSmallPainter({scale: 0.25});
});

afterAll(() => painter.close());

describe.each(Object.entries(RELEASE_1_SCENES))('a video of the %s scene of release 1.0', (name, stored) => {
  let boughtPicture;
  let firstFrame;

  beforeAll(async () => {
    const brief = storedBriefSchema.parse(stored.brief);
    boughtPicture = await readFile(new URL(`../models/scene/testing/release1/${name}.jpg`, import.meta.url));
    [firstFrame] = await painter.paintLoopFrames(brief, [0], parseStoredLayout(stored.layout, brief));
  });

  it('starts on the composition that was bought', async () => {
    expect(await measureShapeCorrelation(firstFrame, boughtPicture)).toBeGreaterThan(MIN_SHAPE_CORRELATION);
  });

  it('starts on the palette that was bought', async () => {
    expect(await measurePaletteDifference(firstFrame, boughtPicture)).toBeLessThan(MAX_PALETTE_DIFFERENCE);
  });
});
