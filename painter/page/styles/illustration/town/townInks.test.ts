import {describe, expect, it} from 'vitest';

import {splitColor} from '@veduta/painter/models/kit';
import {findNearestInk, TOWN_INKS} from '@veduta/painter/page/styles/illustration/town/townInks';

describe('findNearestInk', () => {
  it('maps each ink to itself', () => {
    expect(TOWN_INKS.map(ink => findNearestInk(splitColor(ink)))).toEqual(TOWN_INKS);
  });

  it.each([
    ['red', 0xd03028, 0],
    ['green', 0x62984e, 1],
    ['blue', 0x3060b0, 2],
  ])('keeps the hue of %s', (_name, color, channel) => {
    const ink = splitColor(findNearestInk(splitColor(color)));

    expect(ink.indexOf(Math.max(...ink))).toBe(channel);
  });
});
