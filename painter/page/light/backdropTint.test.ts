import {describe, expect, it} from 'vitest';

import {TIMES_OF_DAY} from '@veduta/domain/weatherPhrase';
import {composeAppearance} from '@veduta/painter/compose/composeAppearance';
import {createBrief} from '@veduta/painter/compose/testing/briefs';
import {getLighting, getLuminance} from '@veduta/painter/page/light/lighting';
import {tintBackdrop} from '@veduta/painter/page/light/backdropTint';

function listFloorColors(phrase) {
  return Array.from({length: 6}, (_value, seed) => {
    const layout = composeAppearance(createBrief({phrase, seed}));
    const {light, weather, design} = layout;
    return tintBackdrop({layout, weather, lighting: getLighting(light, weather)}, design.tint).floorColor;
  });
}

describe('tintBackdrop', () => {
  it.each(TIMES_OF_DAY)('gives six consecutive seeds six floors at %s', time => {
    expect(new Set(listFloorColors({time}).map(color => color.getHex())).size).toBe(6);
  });

  it.each(['freezing', 'cold'])('keeps the floor of a %s day bluish', warmth => {
    expect(listFloorColors({warmth}).filter(color => color.r >= color.b)).toEqual([]);
  });

  it.each(['warm', 'hot'])('keeps the floor of a %s day reddish', warmth => {
    expect(listFloorColors({warmth}).filter(color => color.r <= color.b)).toEqual([]);
  });

  it('keeps the floor dark at night', () => {
    expect(Math.max(...listFloorColors({time: 'night'}).map(getLuminance))).toBeLessThan(0.04);
  });
});
