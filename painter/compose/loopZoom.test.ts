import {describe, expect, it} from 'vitest';

import {getTownCrops} from '@veduta/domain/framing';
import {toRegion} from '@veduta/painter/compose/crops';
import {chooseLoopZoom} from '@veduta/painter/compose/loopZoom';
import {createBrief} from '@veduta/painter/compose/testing/briefs';

describe('chooseLoopZoom', () => {
  it("keeps Papercut's ribbon inside the picture", () => {
    const crops = getTownCrops('papercut');
    const {x, y, maxScale} = chooseLoopZoom(createBrief({style: 'papercut'}), crops);
    const focus = toRegion({left: x, right: x, bottom: y, top: y});

    expect(focus.top + (crops.name.top + crops.name.height - focus.top) * maxScale).toBeLessThan(1.0001);
  });

  it('pans consecutive skylines in opposite directions', () => {
    const [first, second] = [0, 1].map(seed => chooseLoopZoom(createBrief({view: 'skyline', seed}), {...getTownCrops('miniature'), name: null}));

    expect(first.x * second.x).toBeLessThan(0);
  });

  it('leaves pixel art on its grid', () => {
    expect(chooseLoopZoom(createBrief({style: 'pixel'}), getTownCrops('pixel'))).toBeNull();
  });
});
