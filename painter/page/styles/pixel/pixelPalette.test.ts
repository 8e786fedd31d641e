import {describe, expect, it} from 'vitest';

import {splitColor} from '@veduta/painter/models/kit';
import {findNearestEntry, RAMPS} from '@veduta/painter/page/styles/pixel/pixelPalette';

describe('RAMPS', () => {
  it.each(Object.entries(RAMPS))('%s grows lighter with every shade', (_name, colors) => {
    const brightnesses = colors.map(color => splitColor(color).reduce((sum, channel) => sum + channel));

    expect(brightnesses).toEqual(brightnesses.toSorted((first, second) => first - second));
  });
});

describe('findNearestEntry', () => {
  it.each([
    [0x2fb0bd, 'water'],
    [0x566a8a, 'slate'],
    [0xefdcb8, 'stone'],
    [0xd8403a, 'red'],
    [0xfff2f0, 'taupe'],
  ])('puts the model colour %i on the %s ramp', (color, name) => {
    expect(Object.keys(RAMPS)[findNearestEntry(splitColor(color)).ramp]).toBe(name);
  });
});
