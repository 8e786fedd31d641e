import {describe, expect, it} from 'vitest';

import {listButterflies} from '@veduta/painter/page/effects/butterflies';

function createScene(changes = {}) {
  return {brief: {phrase: {warmth: 'warm', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'day', ...changes}}, seed: 3};
}

describe('listButterflies', () => {
  it('lists some on a warm, dry day', () => {
    expect(listButterflies(createScene(), 0)).not.toEqual([]);
  });

  it.each([{warmth: 'mild'}, {time: 'night'}, {precipitation: 'rain'}, {wind: 'gale'}])('lists none for %j', changes => {
    expect(listButterflies(createScene(changes), 0)).toEqual([]);
  });

  it('ends the loop where it began', () => {
    const expected = listButterflies(createScene(), 0).map(({x, y, angle, ...rest}) => ({...rest, x: expect.closeTo(x), y: expect.closeTo(y), angle: expect.closeTo(angle)}));

    expect(listButterflies(createScene(), 1)).toEqual(expected);
  });
});
