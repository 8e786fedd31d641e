import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {createParisBrief} from '@veduta/painter/host/testing/briefs';
import {measureChangedFraction} from '@veduta/painter/host/testing/images';
import {createSmallPainter, NEVER_ABORTED} from '@veduta/painter/host/testing/painters';
import {ROW_DEPTHS} from '@veduta/painter/models/paper/dimensions';

let painter;

beforeAll(async () => {
  painter = await createSmallPainter();
});

afterAll(() => painter.close());

/** Returns the fraction of the picture that the layout's mirrors change. */
async function measureMirroredFraction(brief) {
  const layout = composeLayout(brief);
  const [mirrored] = await painter.paintLoopFrames(brief, [0], layout);
  const [plain] = await painter.paintLoopFrames(brief, [0], {...layout, rows: {...layout.rows, maxMirrorDepth: ROW_DEPTHS.back}});
  return measureChangedFraction(mirrored, plain);
}

describe('Papercut in rows', () => {
  const street = {style: 'papercut', view: 'street', landmarkIds: ['paris/eiffelTower'], neighborhood: {name: 'Pigalle', character: 'nightlife'}};

  it('mirrors a skyline in its water', async () => {
    expect(await measureMirroredFraction(createParisBrief({time: 'night'}, {style: 'papercut', view: 'skyline'}))).toBeGreaterThan(0.02);
  });

  it('mirrors lights in a wet street', async () => {
    expect(await measureMirroredFraction(createParisBrief({time: 'night', precipitation: 'rain'}, street))).toBeGreaterThan(0.01);
  });

  it('mirrors nothing in a dry street', async () => {
    expect(await measureMirroredFraction(createParisBrief({time: 'night'}, street))).toBe(0);
  });

  it('needs only a light scrim above the aerial view', async () => {
    const {inks} = await painter.paintImage(createParisBrief({}, {style: 'papercut', view: 'aerial', quality: 'pro'}), NEVER_ABORTED);

    expect(inks.weather.scrimOpacity).toBeLessThanOrEqual(0.45);
  });
});
