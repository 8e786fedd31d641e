import {describe, expect, it} from 'vitest';

import {SAFE_VIEW} from '@veduta/painter/models/scene/camera';
import {cutSurround} from '@veduta/painter/page/styles/papercut/sky/motifs';

describe('cutSurround', () => {
  it('stays outside the safe region', () => {
    const isInside = ([x, y]) => x > SAFE_VIEW.left && x < SAFE_VIEW.right && y > SAFE_VIEW.bottom && y < SAFE_VIEW.top;

    expect([...cutSurround(0), ...cutSurround(1)].filter(isInside)).toEqual([]);
  });
});
