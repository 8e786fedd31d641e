import {describe, expect, it} from 'vitest';

import {listButterflies} from '@veduta/painter/page/effects/butterflies';

const SCENE = {seed: 3};

describe('listButterflies', () => {
  it('moves them during the loop', () => {
    expect(listButterflies(SCENE, 0)).not.toEqual(listButterflies(SCENE, 0.3));
  });

  it('ends the loop where it began', () => {
    const expected = listButterflies(SCENE, 0).map(({x, y, angle, ...rest}) => ({...rest, x: expect.closeTo(x), y: expect.closeTo(y), angle: expect.closeTo(angle)}));

    expect(listButterflies(SCENE, 1)).toEqual(expected);
  });
});
