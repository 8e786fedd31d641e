import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {STYLES} from '@veduta/domain/sceneOptions';
import {createParisBrief} from '@veduta/painter/host/testing/briefs';
import {measureDifference, measureMovingFraction} from '@veduta/painter/host/testing/images';
import {createSmallPainter} from '@veduta/painter/host/testing/painters';

/** Two frames, because Pixel draws every second one. */
const STEP = 2 / 180;
/** The seam, and then three usual steps. The zoom is at rest in all four, so it hides no other jump. */
const STEP_PHASES = [1 - STEP, 0, 0, STEP, 1 - 2 * STEP, 1 - STEP, 0.5 - STEP, 0.5];
const MAX_SEAM_RATIO = 1.5;

/** In each style, the views that move least or that have passes of their own. */
const CALM_SCENES = [
  ...STYLES.map(style => ({style, view: 'town'})),
  ...['street', 'skyline', 'globe'].map(view => ({style: 'miniature', view})),
  ...['street', 'skyline', 'closeUp'].map(view => ({style: 'pixel', view})),
  {style: 'pixel', view: 'aerial', quality: 'pro'},
];

let painter;

beforeAll(async () => {
  painter = await createSmallPainter({scale: 0.25});
});

afterAll(() => painter.close());

/** Returns the step from the last frame to the first, as a multiple of the largest usual step. */
async function measureSeamRatio(frames) {
  const [seam, ...usualSteps] = await Promise.all([0, 2, 4, 6].map(index => measureDifference(frames[index], frames[index + 1])));
  return seam / Math.max(...usualSteps);
}

describe.each(CALM_SCENES)('the loop of $style in the $view view on a calm, clear day', fields => {
  let quarterFrames;
  let stepFrames;

  beforeAll(async () => {
    const frames = await painter.paintLoopFrames(createParisBrief({sky: 'clear'}, fields), [0, 0.25, 0.5, 0.75, ...STEP_PHASES]);
    [quarterFrames, stepFrames] = [frames.slice(0, 4), frames.slice(4)];
  });

  it('moves a tenth of the picture', async () => {
    expect(await measureMovingFraction(quarterFrames)).toBeGreaterThanOrEqual(0.1);
  });

  it('has no seam', async () => {
    expect(await measureSeamRatio(stepFrames)).toBeLessThan(MAX_SEAM_RATIO);
  });
});

it.each(STYLES)('a Pro loop of %s has no seam on a stormy night', async style => {
  const brief = createParisBrief({time: 'night', sky: 'fog', precipitation: 'sleet', wind: 'gale'}, {style, quality: 'pro'});

  expect(await measureSeamRatio(await painter.paintLoopFrames(brief, STEP_PHASES))).toBeLessThan(MAX_SEAM_RATIO);
});

it('detects the seam of a loop that is cut short', async () => {
  const frames = await painter.paintLoopFrames(createParisBrief({sky: 'clear'}, {style: 'pixel'}), STEP_PHASES.with(0, 0.9));

  expect(await measureSeamRatio(frames)).toBeGreaterThan(MAX_SEAM_RATIO);
});
