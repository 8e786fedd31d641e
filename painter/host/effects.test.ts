import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {STYLES} from '@veduta/domain/sceneOptions';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {createParisBrief} from '@veduta/painter/host/testing/briefs';
import {measureChangedFraction} from '@veduta/painter/host/testing/images';
import {createSmallPainter} from '@veduta/painter/host/testing/painters';

const MIN_COVERED_FRACTION = 0.003;

let painter;

beforeAll(async () => {
  painter = await createSmallPainter({scale: 0.25});
});

afterAll(() => painter.close());

/** Draws one layout with and without an effect, so that light and composition cannot pass for it. */
async function measureCoverage(effectId, brief) {
  const layout = composeLayout(brief);
  const [withEffect] = await painter.paintLoopFrames(brief, [0], layout);
  const [withoutEffect] = await painter.paintLoopFrames(brief, [0], {...layout, effects: layout.effects.filter(id => id !== effectId)});
  return measureChangedFraction(withEffect, withoutEffect);
}

describe.each(STYLES)('%s', style => {
  it.each([
    ['rain', 'town'],
    ['rain', 'street'],
    ['snow', 'town'],
  ])('draws %s in the %s view', async (precipitation, view) => {
    const brief = createParisBrief({sky: 'overcast', precipitation}, {style, view});

    expect(await measureCoverage(precipitation, brief)).toBeGreaterThan(MIN_COVERED_FRACTION);
  });
});

it('draws rain inside a globe', async () => {
  expect(await measureCoverage('rain', createParisBrief({sky: 'overcast', precipitation: 'rain'}, {view: 'globe'}))).toBeGreaterThan(MIN_COVERED_FRACTION);
});
