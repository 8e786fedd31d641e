import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createParisBrief} from '@veduta/painter/host/testing/briefs';
import {measureShapeCorrelation} from '@veduta/painter/host/testing/images';
import {createSmallPainter, NEVER_ABORTED} from '@veduta/painter/host/testing/painters';

let painter;

beforeAll(async () => {
  painter = await createSmallPainter({scale: 0.25});
});

afterAll(() => painter.close());

describe('Pixel', () => {
  it('needs only a light scrim above the aerial view', async () => {
    const {inks} = await painter.paintImage(createParisBrief({}, {style: 'pixel', view: 'aerial', quality: 'pro'}), NEVER_ABORTED);

    expect(inks.weather.scrimOpacity).toBeLessThanOrEqual(0.45);
  });

  it('starts the video of a foggy street on its picture', async () => {
    const brief = createParisBrief({sky: 'fog'}, {style: 'pixel', view: 'street', landmarkIds: ['paris/eiffelTower']});
    const {files} = await painter.paintImage(brief, NEVER_ABORTED);
    const [firstFrame] = await painter.paintLoopFrames(brief, [0]);

    expect(await measureShapeCorrelation(files.original, firstFrame)).toBeGreaterThan(0.95);
  });
});
