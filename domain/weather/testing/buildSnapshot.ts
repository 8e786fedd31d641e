import {addHours, addMinutes} from 'date-fns';
import {millisecondsInHour} from 'date-fns/constants';

import {getLocalDate, toOffsetOf} from '@veduta/domain/time';
import type {Conditions, DayPoint, HourPoint, WeatherAlert, WeatherSnapshot} from '@veduta/domain/weather/snapshot';

const CONDITIONS: Conditions = {
  temp: 18,
  feelsLike: 17,
  conditionCode: 'MostlyClear',
  cloudCover: 0.2,
  precipIntensity: 0,
  isDaylight: true,
  windSpeed: 12,
  windDirection: 225,
  windGust: 21,
  humidity: 0.55,
  uvIndex: 4,
};

const NO_PRECIPITATION = {precipChance: 0, precipForm: null, precipAmount: 0, snowfallAmount: 0};

export function buildHour(time: string, overrides: Partial<HourPoint> = {}): HourPoint {
  return {...CONDITIONS, ...NO_PRECIPITATION, time, ...overrides};
}

/** A 24-hour day from the local midnight `time`, with sunrise at 07:00 and sunset at 20:00. */
export function buildDay(time: string, overrides: Partial<DayPoint> = {}): DayPoint {
  const getTimeAfter = (hourCount: number) => toOffsetOf(addHours(time, hourCount), time);
  return {
    time,
    endTime: getTimeAfter(24),
    sunrise: getTimeAfter(7),
    sunset: getTimeAfter(20),
    high: 19,
    low: 9,
    conditionCode: 'MostlyClear',
    ...NO_PRECIPITATION,
    firstLight: getTimeAfter(6.5),
    precipIntensity: 0,
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<WeatherAlert> = {}): WeatherAlert {
  return {
    id: 'alert-1',
    title: 'Thunderstorm warning',
    severity: 'moderate',
    source: 'Météo-France',
    effective: '2027-04-14T13:00:00+02:00',
    onset: null,
    hasDescriptionFailed: false,
    expires: '2027-04-15T02:00:00+02:00',
    detailsUrl: 'https://example.com/alerts/1',
    description: 'Gusts of up to 90 km/h are possible.',
    ...overrides,
  };
}

/** A dry, mild afternoon in Paris. The minutes, hours and days start at `fetchedAt`. */
export function buildSnapshot(overrides: Partial<WeatherSnapshot> = {}): WeatherSnapshot {
  const fetchedAt = overrides.fetchedAt ?? '2027-04-14T14:05:00+02:00';
  const hourStart = Math.floor(Date.parse(fetchedAt) / millisecondsInHour) * millisecondsInHour;
  const midnight = `${getLocalDate(fetchedAt)}T00:00:00${fetchedAt.slice('YYYY-MM-DDTHH:mm:ss'.length)}`;
  const {sunrise, sunset} = buildDay(midnight);

  return {
    ...CONDITIONS,
    cityId: '2988507',
    fetchedAt,
    sunrise,
    sunset,
    minutes: Array.from({length: 60}, (_, index) => ({time: toOffsetOf(addMinutes(fetchedAt, index), fetchedAt), precipChance: 0, precipIntensity: 0, precipForm: null})),
    dewPoint: 9,
    pressure: 1014,
    pressureTrend: 'steady',
    visibility: 24_000,
    pastHours: [],
    hourly: Array.from({length: 48}, (_, index) => buildHour(toOffsetOf(addHours(hourStart, index), fetchedAt))),
    daily: Array.from({length: 10}, (_, index) => buildDay(toOffsetOf(addHours(midnight, 24 * index), fetchedAt))),
    minutesStatus: 'available',
    alerts: [],
    alertsStatus: 'available',
    areAlertsOmitted: false,
    attribution: {legalUrl: 'https://example.com/legal', logoUrls: null},
    ...overrides,
  };
}
