import {describe, expect, it} from 'vitest';

import {zoomToLandmarks} from '@veduta/painter/compose/surroundings/zoomToLandmarks';
import {SURROUNDINGS_EXTENT} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import {CAMERAS, getViewHeight, VIEW} from '@veduta/painter/models/scene/camera';

function fitViewport({viewX = 0, halfWidth = 12, top = 30, summit = 0}) {
  const placement = {viewX, viewY: 0, scale: 1, silhouette: {left: -halfWidth, right: halfWidth, top, columns: [{bottom: -4}]}};
  return zoomToLandmarks(CAMERAS.poster, [placement], 'illustration', () => summit).camera.viewport;
}

describe('zoomToLandmarks', () => {
  it('enlarges a small landmark by more than half', () => {
    expect(fitViewport({}).zoom).toBeGreaterThan(1.5);
  });

  it('keeps a tower below the top quarter', () => {
    const {y, zoom} = fitViewport({top: 84});

    expect((84 - y) * zoom).toBeLessThan(getViewHeight(0.75));
  });

  it('keeps a mountain behind a small landmark out of the top fifth', () => {
    const {y, zoom} = fitViewport({summit: 80});

    expect((80 - y) * zoom).toBeLessThan(getViewHeight(0.8));
  });

  it('pans no further than the land reaches', () => {
    const {x, zoom} = fitViewport({viewX: 45});

    expect(x + VIEW.width / 2 / zoom).toBeLessThan(SURROUNDINGS_EXTENT.halfWidth);
  });
});
