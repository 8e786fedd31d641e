import {getMoonIllumination} from 'suncalc';

import type {Brief} from '@veduta/domain/brief';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import type {Weather} from '@veduta/painter/models/scene/appearance';

type PrecipitationAmounts = Pick<Weather, 'overcast' | 'mist' | 'rainfall' | 'snowfall' | 'wetness' | 'snowCover'>;

const PRECIPITATION_AMOUNTS: Record<WeatherPhrase['precipitation'], PrecipitationAmounts> = {
  none: {overcast: 0, mist: 0, rainfall: 0, snowfall: 0, wetness: 0, snowCover: 0},
  drizzle: {overcast: 0.25, mist: 0.7, rainfall: 0.28, snowfall: 0, wetness: 0.75, snowCover: 0},
  rain: {overcast: 0.35, mist: 0.25, rainfall: 0.55, snowfall: 0, wetness: 0.9, snowCover: 0},
  downpour: {overcast: 0.55, mist: 0.6, rainfall: 1, snowfall: 0, wetness: 1, snowCover: 0},
  thunderstorm: {overcast: 0.65, mist: 0.2, rainfall: 0.8, snowfall: 0, wetness: 1, snowCover: 0},
  sleet: {overcast: 0.4, mist: 0.2, rainfall: 0.4, snowfall: 0.4, wetness: 0.9, snowCover: 0.42},
  snow: {overcast: 0.25, mist: 0, rainfall: 0, snowfall: 1, wetness: 0, snowCover: 1},
};

/** `transparency` is how well the sun and moon show. */
const SKY_AMOUNTS: Record<WeatherPhrase['sky'], {overcast: number; transparency: number; stars: number}> = {
  clear: {overcast: 0, transparency: 1, stars: 1},
  partlyCloudy: {overcast: 0, transparency: 1, stars: 0.6},
  overcast: {overcast: 1, transparency: 0, stars: 0},
  fog: {overcast: 0.85, transparency: 0.3, stars: 0},
  haze: {overcast: 0, transparency: 0.7, stars: 0},
};

/** Precipitation from a partly cloudy sky hides more of it than precipitation from a clear one. */
const SHOWER_OVERCAST = 0.15;
const DAWN_MIST = 0.8;
/** Rain turns lying snow into slush. */
const LYING_SNOW_COVERS = {dry: 1, wet: PRECIPITATION_AMOUNTS.sleet.snowCover};
const HEAT_AMOUNTS: Record<WeatherPhrase['warmth'], number> = {freezing: 0, cold: 0, mild: 0, warm: 0.5, hot: 1};
const FROST_AMOUNTS: Record<WeatherPhrase['warmth'], number> = {freezing: 1, cold: 0.55, mild: 0, warm: 0, hot: 0};

/** `amount` drives waves and particles. `strength` bends flags, smoke and plants, which stir a little even in a calm. */
export const WINDS: Record<WeatherPhrase['wind'], {amount: number; strength: number}> = {
  calm: {amount: 0, strength: 0.15},
  breezy: {amount: 0.5, strength: 0.55},
  gale: {amount: 1, strength: 1},
};

export function getWeather({phrase, localTime, place}: Pick<Brief, 'phrase' | 'localTime'> & {place: {lat: number}}): Weather {
  const precipitation = PRECIPITATION_AMOUNTS[phrase.precipitation];
  const sky = SKY_AMOUNTS[phrase.sky];
  const isDry = phrase.precipitation === 'none';
  const isNight = phrase.time === 'night';
  const lyingSnowCover = phrase.hasLyingSnow ? LYING_SNOW_COVERS[precipitation.rainfall > 0 ? 'wet' : 'dry'] : 0;
  return {
    ...precipitation,
    overcast: Math.max(sky.overcast, precipitation.overcast + (phrase.sky === 'partlyCloudy' && !isDry ? SHOWER_OVERCAST : 0)),
    fog: Number(phrase.sky === 'fog'),
    haze: Number(phrase.sky === 'haze'),
    mist: Math.max(precipitation.mist, phrase.time === 'dawn' ? DAWN_MIST : 0),
    snowCover: Math.max(precipitation.snowCover, lyingSnowCover),
    frost: FROST_AMOUNTS[phrase.warmth],
    ice: phrase.warmth === 'freezing' ? 1 : 0,
    heat: HEAT_AMOUNTS[phrase.warmth],
    wind: WINDS[phrase.wind].amount,
    gale: phrase.wind === 'gale' ? 1 : 0,
    lightning: Number(phrase.precipitation === 'thunderstorm'),
    sunVisibility: isDry && !isNight ? sky.transparency : 0,
    moonVisibility: isDry && isNight ? sky.transparency : 0,
    starVisibility: isNight ? sky.stars * (1 - precipitation.overcast) : 0,
    moonPhase: getApparentMoonPhase(new Date(localTime), place.lat),
  };
}

/** South of the equator, the waxing moon is lit on the left. */
function getApparentMoonPhase(date: Date, latitude: number): number {
  const {phase} = getMoonIllumination(date);
  return latitude < 0 ? 1 - phase : phase;
}
