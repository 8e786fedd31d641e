import {getMoonIllumination} from 'suncalc';

import type {Brief} from '@veduta/domain/brief';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

/** The weather phrase as amounts from 0 to 1. Every shader has each field as a uniform, such as `uSnowCover`. */
export interface Weather {
  /** How far a cloud deck hides the sky. */
  overcast: number;
  fog: number;
  haze: number;
  /** The low mist of dawn and of wet weather. */
  mist: number;
  rainfall: number;
  snowfall: number;
  wetness: number;
  snowCover: number;
  frost: number;
  heat: number;
  wind: number;
  lightning: number;
  rainbow: number;
  sunVisibility: number;
  moonVisibility: number;
  starVisibility: number;
  /** As seen from the town: 0 is new, 0.25 is lit on the right, 0.5 is full and 0.75 is lit on the left. */
  moonPhase: number;
}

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
const WIND_AMOUNTS: Record<WeatherPhrase['wind'], number> = {calm: 0, breezy: 0.5, gale: 1};
const HEAT_AMOUNTS: Record<WeatherPhrase['warmth'], number> = {freezing: 0, cold: 0, mild: 0, warm: 0.5, hot: 1};
const FROST_AMOUNTS: Record<WeatherPhrase['warmth'], number> = {freezing: 1, cold: 0.55, mild: 0, warm: 0, hot: 0};

export function getWeather({phrase, localTime, place}: Pick<Brief, 'phrase' | 'localTime'> & {place: {lat: number}}): Weather {
  const precipitation = PRECIPITATION_AMOUNTS[phrase.precipitation];
  const sky = SKY_AMOUNTS[phrase.sky];
  const isDry = phrase.precipitation === 'none';
  const isNight = phrase.time === 'night';
  const isSunShower = ['clear', 'partlyCloudy'].includes(phrase.sky) && ['drizzle', 'rain'].includes(phrase.precipitation) && !isNight;
  return {
    ...precipitation,
    overcast: Math.max(sky.overcast, precipitation.overcast + (phrase.sky === 'partlyCloudy' && !isDry ? SHOWER_OVERCAST : 0)),
    fog: Number(phrase.sky === 'fog'),
    haze: Number(phrase.sky === 'haze'),
    mist: Math.max(precipitation.mist, phrase.time === 'dawn' ? DAWN_MIST : 0),
    frost: FROST_AMOUNTS[phrase.warmth],
    heat: HEAT_AMOUNTS[phrase.warmth],
    wind: WIND_AMOUNTS[phrase.wind],
    lightning: Number(phrase.precipitation === 'thunderstorm'),
    rainbow: Number(isSunShower),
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
