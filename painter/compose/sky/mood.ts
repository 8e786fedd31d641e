import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import type {Mood} from '@veduta/painter/models/scene/appearance';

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
