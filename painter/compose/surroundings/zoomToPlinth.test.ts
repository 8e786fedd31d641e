import fc from 'fast-check';
import {beforeAll, describe, expect, it} from 'vitest';

import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {composeClayLayout} from '@veduta/painter/compose/previewLayouts';
import {anyTownBrief} from '@veduta/painter/compose/testing/briefs';
import {LAND} from '@veduta/painter/models/ground/dimensions';
import {createRoundedRectangle} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';

function measureLandWidth({camera}: Layout) {
  const {projectPoint} = createViewProjection(camera);
  const viewXs = createRoundedRectangle(LAND.size, LAND.size, LAND.cornerRadius).map(([x, z]) => projectPoint([x, 0, z]).x);
  return Math.max(...viewXs) - Math.min(...viewXs);
}

describe('a Miniature town', () => {
  const briefs = fc.sample(anyTownBrief, 6).map(brief => ({...brief, style: 'miniature' as const}));
  let layouts: Layout[];

  beforeAll(() => {
    layouts = briefs.map(composeLayout);
  });

  it("fills most of the picture's width", () => {
    expect(Math.min(...layouts.map(measureLandWidth))).toBeGreaterThan(VIEW.width * 0.9);
  });

  it('stays inside the picture', () => {
    expect(Math.max(...layouts.map(measureLandWidth))).toBeLessThan(VIEW.width);
  });

  it('has no floor as a clay model', () => {
    expect(composeClayLayout(briefs[0]).sky.floorColor).toBeUndefined();
  });
});
