import {getPosition} from 'suncalc';

import type {Brief} from '@veduta/domain/brief';
import {composeAppearance} from '@veduta/painter/compose/composeAppearance';
import type {Appearance} from '@veduta/painter/models/scene/appearance';

/** The solar elevations, in degrees, between which the town's lights are on under a sky that is still blue. */
const BLUE_HOUR_ELEVATIONS = {min: -11, max: -3.5};
/** Only the brightest stars show. */
const STAR_FRACTION = 0.15;

export function isBlueHour({place, localTime, phrase}: Pick<Brief, 'place' | 'localTime' | 'phrase'>): boolean {
  const {altitude} = getPosition(new Date(localTime), place.lat, place.lon);
  return phrase.time !== 'day' && altitude > BLUE_HOUR_ELEVATIONS.min && altitude < BLUE_HOUR_ELEVATIONS.max;
}

/** The blue hour has the lights and effects of night, whichever side of sunset the weather phrase names. */
export function composeBlueHourAppearance(brief: Brief): Appearance {
  const night = composeAppearance({...brief, phrase: {...brief.phrase, time: 'night'}});
  return {...night, light: {...night.light, isBlueHour: true}, weather: {...night.weather, starVisibility: night.weather.starVisibility * STAR_FRACTION}};
}
