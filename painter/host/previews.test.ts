import sharp from 'sharp';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createParisBrief} from '@veduta/painter/host/testing/briefs';
import {createSmallPainter, NEVER_ABORTED} from '@veduta/painter/host/testing/painters';

const SUBJECTS = {
  scene: {type: 'scene', brief: createParisBrief()},
  clay: {type: 'clay', brief: createParisBrief()},
  landmark: {type: 'landmark', landmarkId: 'paris/notreDame'},
};
/** In pixels: part of the land, well inside the plinth. */
const LAND_REGION = {left: 34, top: 124, width: 40, height: 24};

const previews = {};
let painter;

beforeAll(async () => {
  painter = await createSmallPainter({scale: 0.2});
  for (const [name, subject] of Object.entries(SUBJECTS)) previews[name] = await painter.paintPreview(subject, NEVER_ABORTED);
});

afterAll(() => painter.close());

/** Returns the mean difference between a pixel's strongest and weakest channel. */
async function measureLandChroma(preview) {
  const pixels = await sharp(preview).extract(LAND_REGION).removeAlpha().raw().toBuffer();
  const chromas = Array.from({length: pixels.length / 3}, (_, index) => pixels.subarray(index * 3, index * 3 + 3)).map(pixel => Math.max(...pixel) - Math.min(...pixel));
  return chromas.reduce((sum, chroma) => sum + chroma) / chromas.length;
}

describe('paintPreview', () => {
  it.each([
    ['scene', {width: 108, height: 192, hasAlpha: false}],
    ['clay', {width: 108, height: 192, hasAlpha: true}],
    ['landmark', {width: 360, height: 360, hasAlpha: true}],
  ])('returns the %s preview as a WebP with %j', async (name, expected) => {
    expect(await sharp(previews[name]).metadata()).toMatchObject({format: 'webp', ...expected});
  });

  it.each(['clay', 'landmark'])('draws an opaque %s model on a transparent background', async name => {
    const {channels} = await sharp(previews[name]).stats();

    expect(channels[3]).toMatchObject({min: 0, max: 255});
  });

  it('leaves the clay model unpainted', async () => {
    expect(await measureLandChroma(previews.clay)).toBeLessThan((await measureLandChroma(previews.scene)) / 2);
  });
});
