import {describe, expect, it} from 'vitest';

import {VIEWS} from '@veduta/domain/sceneOptions';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {createBrief} from '@veduta/painter/compose/testing/briefs';
import {DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {buildScene} from '@veduta/painter/models/scene/buildScene';

describe('a landmark with a wheel', () => {
  it.each(VIEWS)('keeps its moving parts in the %s view', view => {
    const layout = composeLayout(createBrief({view, landmarkIds: ['london/londonEye'], terrain: {river: true}}));
    expect(buildScene(layout, DETAIL_LEVELS.silhouette).staticMesh.movingParts.length).toBeGreaterThan(0);
  });
});
