import {describe, expect, it} from 'vitest';

import {splitColor} from '@veduta/painter/models/kit';
import {COLORWAYS} from '@veduta/painter/page/styles/pixel/colorways';

function getBrightness(color) {
  return splitColor(color).reduce((sum, channel) => sum + channel) / 3;
}

describe.each(Object.entries(COLORWAYS))('the %s colorway', (_id, {sky, clouds}) => {
  it('has as many colors as include/colorway.glsl samples', () => {
    expect([sky.length, clouds.length]).toEqual([8, 6]);
  });

  it('is dark enough at the top for white text', () => {
    expect(getBrightness(sky.at(-1))).toBeLessThan(0.5);
  });

  it('has clouds that grow lighter with every tone', () => {
    const brightnesses = clouds.map(getBrightness);

    expect(brightnesses).toEqual(brightnesses.toSorted((first, second) => first - second));
  });
});
