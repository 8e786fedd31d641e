import {describe, expect, it} from 'vitest';

import {zoomToIsland} from '@veduta/painter/compose/surroundings/zoomToIsland';
import {CAMERAS, getViewHeight, SAFE_VIEW, VIEW} from '@veduta/painter/models/scene/camera';

function fitViewport({halfWidth = 12, top = 30}) {
  const placement = {viewX: 0, viewY: 0, scale: 1, silhouette: {left: -halfWidth, right: halfWidth, top, columns: [{bottom: -4}]}};
  return zoomToIsland(CAMERAS.isometric, [placement]).camera.viewport;
}

describe('zoomToIsland', () => {
  it('enlarges a small landmark by more than a third', () => {
    expect(fitViewport({}).zoom).toBeGreaterThan(4 / 3);
  });

  it('keeps the highest possible tower below the top quarter', () => {
    const {y, zoom} = fitViewport({top: SAFE_VIEW.top});

    expect((SAFE_VIEW.top - y) * zoom).toBeLessThan(getViewHeight(0.75));
  });

  it('keeps the widest possible landmark in the frame', () => {
    expect(SAFE_VIEW.right * fitViewport({halfWidth: SAFE_VIEW.right}).zoom).toBeLessThan(VIEW.width / 2);
  });
});
