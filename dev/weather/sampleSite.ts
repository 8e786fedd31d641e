import {millisecondsInHour} from 'date-fns/constants';
import {getTimes} from 'suncalc';

import type {WeatherControls} from '@veduta/dev/weather/weatherControls';
import type {Coordinates, Place} from '@veduta/domain/place';

/** Where sample weather is computed. `seed` makes towns at one latitude differ. */
export interface SampleSite extends Coordinates {
  timezone: string;
  seed: number;
}

/** The sun rises and sets on every date up to this latitude. */
const MAX_NON_POLAR_LATITUDE = 55;
const DEGREES_PER_HOUR = 15;
const SUN_EVENTS = {night: 'nadir', dawn: 'sunrise', day: 'solarNoon', golden: 'sunset'} as const;

/** A forced `timeOfDay` moves the site to the longitude and zone where it is that time now, so that the clock and the sun times still agree. */
export function getSampleSite(place: Place, timeOfDay: WeatherControls['timeOfDay'], now: Date): SampleSite {
  const seed = place.lat * 7 + place.lon * 13;
  if (timeOfDay === 'auto') return {lat: place.lat, lon: place.lon, timezone: place.timezone, seed};

  const lat = Math.sign(place.lat) * Math.min(Math.abs(place.lat), MAX_NON_POLAR_LATITUDE);
  const eventAtGreenwich = getTimes(now, lat, 0)[SUN_EVENTS[timeOfDay]] ?? now;
  const hoursUntilEvent = Math.round((eventAtGreenwich.getTime() - now.getTime()) / millisecondsInHour);
  const offsetHours = hoursUntilEvent - 24 * Math.round(hoursUntilEvent / 24);
  // The names of the Etc zones invert the sign of the offset.
  return {lat, lon: offsetHours * DEGREES_PER_HOUR, timezone: `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`, seed};
}
