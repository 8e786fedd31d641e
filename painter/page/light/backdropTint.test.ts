import {describe, expect, it} from 'vitest';

import {TIMES_OF_DAY} from '@veduta/domain/weatherPhrase';
import {getLighting, getLuminance} from '@veduta/painter/page/light/lighting';
import {getWeather} from '@veduta/painter/page/light/weather';
import {tintBackdrop} from '@veduta/painter/page/light/backdropTint';

function listFloorColors(phraseChanges) {
  const phrase = {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'day', ...phraseChanges};
  return Array.from({length: 6}, (_value, seed) => {
    const brief = {place: {id: '1', lat: 48}, localTime: '2027-05-14T13:50:00+02:00', phrase, seed};
    const weather = getWeather(brief);
    return tintBackdrop({brief, weather, lighting: getLighting(phrase, weather)}).floorColor;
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
