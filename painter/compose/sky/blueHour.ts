import {getPosition} from 'suncalc';

import type {Brief} from '@veduta/domain/brief';

/** The solar elevations, in degrees, between which the town's lights are on under a sky that is still blue. */
const BLUE_HOUR_ELEVATIONS = {min: -11, max: -3.5};

export function isBlueHour({place, localTime, phrase}: Pick<Brief, 'place' | 'localTime' | 'phrase'>): boolean {
  const {altitude} = getPosition(new Date(localTime), place.lat, place.lon);
  return phrase.time !== 'day' && altitude > BLUE_HOUR_ELEVATIONS.min && altitude < BLUE_HOUR_ELEVATIONS.max;
}
