import type {Brief} from '@veduta/domain/brief';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {getVariantIndex, pickVariant} from '@veduta/painter/compose/variant';
import type {Light, Mood} from '@veduta/painter/models/scene/appearance';

/** In fractions of the color wheel, from teal to violet. */
const SKY_HUE_SHIFTS = [0, -0.024, 0.006, -0.012, 0.012];
/** A clear sky looks wrong after a smaller shift than clouds do. */
const OPEN_SKY_SHIFT_FACTOR = 0.35;

const SKY_MOODS: Record<WeatherPhrase['sky'], Mood> = {clear: 'fair', partlyCloudy: 'fair', overcast: 'overcast', fog: 'fog', haze: 'haze'};
const PRECIPITATION_MOODS: Record<Exclude<WeatherPhrase['precipitation'], 'none'>, Mood> = {
  drizzle: 'rain',
  rain: 'rain',
  downpour: 'rain',
  thunderstorm: 'storm',
  sleet: 'snow',
  snow: 'snow',
};

/** Returns the kind of palette that a weather is painted in. Precipitation takes precedence over every sky but fog. */
export function chooseMood({sky, precipitation}: Pick<WeatherPhrase, 'sky' | 'precipitation'>): Mood {
  if (precipitation === 'none' || (sky === 'fog' && precipitation !== 'thunderstorm')) return SKY_MOODS[sky];
  return PRECIPITATION_MOODS[precipitation];
}

/** Consecutive seeds turn the sky's blues, so that one weather does not always have the same colors. */
export function chooseMoodLight(brief: Brief): Pick<Light, 'mood' | 'skyHueShift'> {
  const mood = chooseMood(brief.phrase);
  const isCloudy = brief.phrase.sky === 'overcast' || brief.phrase.precipitation !== 'none';
  const shift = pickVariant(getVariantIndex(brief), SKY_HUE_SHIFTS) * (isCloudy ? 1 : OPEN_SKY_SHIFT_FACTOR);
  // The other hours are violet already.
  return {mood, skyHueShift: brief.phrase.time === 'day' ? shift : Math.min(shift, 0)};
}
