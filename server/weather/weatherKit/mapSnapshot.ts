import {max} from 'date-fns';

import type {Place} from '@veduta/domain/place';
import {
  type DatasetStatus,
  type DayPoint,
  type HourPoint,
  type MinutePoint,
  SNAPSHOT_DAY_COUNT,
  SNAPSHOT_HOUR_COUNT,
  SNAPSHOT_MINUTE_COUNT,
  type WeatherAlert,
  type WeatherSnapshot,
} from '@veduta/domain/weather/snapshot';
import {dropPastDays, dropPastHours, dropPastMinutes, findDayAt} from '@veduta/domain/weather/timeSeries';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';
import type {LogoUrls} from '@veduta/server/weather/weatherKit/client';
import type {WeatherKitAlert, WeatherKitConditions, WeatherKitDay, WeatherKitHour, WeatherKitMinute, WeatherResponse} from '@veduta/server/weather/weatherKit/responses';

export const DEFAULT_LEGAL_URL = 'https://developer.apple.com/weatherkit/data-source-attribution/';
const HOURS_PER_DAY = 24;

/** The results of the calls that accompany a weather request. Each is null, or lacks its entry, when the call failed. */
export interface Supplements {
  availableDatasets: string[] | null;
  alertTexts: Map<string, string | null>;
  logoUrls: LogoUrls | null;
}

function isSunUp(days: DayPoint[], instant: Date): boolean {
  const day = findDayAt(days, instant);
  if (!day?.sunrise || !day.sunset) return false;
  return Date.parse(day.sunrise) <= instant.getTime() && instant.getTime() < Date.parse(day.sunset);
}

function mapSharedConditions(conditions: WeatherKitConditions, days: DayPoint[], instant: Date) {
  return {
    temp: conditions.temperature,
    feelsLike: conditions.temperatureApparent,
    conditionCode: conditions.conditionCode,
    isDaylight: conditions.daylight ?? (conditions.uvIndex > 0 || isSunUp(days, instant)),
    windSpeed: conditions.windSpeed,
    windDirection: conditions.windDirection ?? null,
    humidity: conditions.humidity,
    uvIndex: conditions.uvIndex,
  };
}

function mapMinute(minute: WeatherKitMinute, timezone: string): MinutePoint {
  return {time: formatOffsetTime(minute.startTime, timezone), precipChance: minute.precipitationChance, precipIntensity: minute.precipitationIntensity};
}

function mapHour(hour: WeatherKitHour, days: DayPoint[], timezone: string): HourPoint {
  return {
    time: formatOffsetTime(hour.forecastStart, timezone),
    ...mapSharedConditions(hour, days, hour.forecastStart),
    cloudCover: hour.cloudCover,
    precipChance: hour.precipitationChance,
    precipIntensity: hour.precipitationIntensity ?? hour.precipitationAmount ?? 0,
  };
}

function mapDay(day: WeatherKitDay, timezone: string): DayPoint {
  return {
    time: formatOffsetTime(day.forecastStart, timezone),
    endTime: formatOffsetTime(day.forecastEnd, timezone),
    high: day.temperatureMax,
    low: day.temperatureMin,
    conditionCode: day.conditionCode,
    precipChance: day.precipitationChance,
    precipIntensity: (day.precipitationAmount ?? 0) / HOURS_PER_DAY,
    sunrise: day.sunrise ? formatOffsetTime(day.sunrise, timezone) : null,
    sunset: day.sunset ? formatOffsetTime(day.sunset, timezone) : null,
  };
}

function mapAlert(alert: WeatherKitAlert, {alertTexts}: Supplements, timezone: string): WeatherAlert {
  return {
    id: alert.id,
    title: alert.description,
    severity: alert.severity,
    source: alert.source,
    effective: formatOffsetTime(alert.effectiveTime, timezone),
    // `expireTime` is when the agency's message is due for renewal; the event itself can last longer.
    expires: formatOffsetTime(max([alert.expireTime, alert.eventEndTime ?? alert.expireTime]), timezone),
    detailsUrl: alert.detailsUrl,
    description: alertTexts.get(alert.id) || null,
  };
}

/** An empty or absent dataset is ambiguous, so coverage comes from the availability endpoint. */
function getMinutesStatus(response: WeatherResponse, minutes: MinutePoint[], {availableDatasets}: Supplements): DatasetStatus {
  if (response.forecastNextHour?.metadata?.temporarilyUnavailable) return 'failed';
  if (minutes.length > 0) return 'available';
  return availableDatasets && !availableDatasets.includes('forecastNextHour') ? 'unsupported' : 'failed';
}

/** Only an explicitly empty list, in a region with coverage, is an all-clear. */
function getAlertsStatus({weatherAlerts}: WeatherResponse, {availableDatasets}: Supplements): DatasetStatus {
  if (weatherAlerts?.metadata?.temporarilyUnavailable) return 'failed';
  if (weatherAlerts && weatherAlerts.alerts.length > 0) return 'available';
  if (!availableDatasets) return 'failed';
  if (!availableDatasets.includes('weatherAlerts')) return 'unsupported';
  return weatherAlerts ? 'available' : 'failed';
}

export function mapSnapshot(response: WeatherResponse, supplements: Supplements, {id, timezone}: Place, fetchedAt: Date): WeatherSnapshot {
  const {currentWeather, forecastDaily, forecastHourly, forecastNextHour, weatherAlerts} = response;
  const allDays = forecastDaily?.days.map(day => mapDay(day, timezone)) ?? [];
  const allHours = forecastHourly?.hours.map(hour => mapHour(hour, allDays, timezone)) ?? [];
  const allMinutes = forecastNextHour?.minutes.map(minute => mapMinute(minute, timezone)) ?? [];

  const daily = dropPastDays(allDays, fetchedAt).slice(0, SNAPSHOT_DAY_COUNT);
  const hourly = dropPastHours(allHours, fetchedAt).slice(0, SNAPSHOT_HOUR_COUNT);
  const minutes = dropPastMinutes(allMinutes, fetchedAt).slice(0, SNAPSHOT_MINUTE_COUNT);
  const minutesStatus = getMinutesStatus(response, minutes, supplements);

  return {
    cityId: id,
    fetchedAt: formatOffsetTime(fetchedAt, timezone),
    ...mapSharedConditions(currentWeather, allDays, fetchedAt),
    cloudCover: currentWeather.cloudCover ?? hourly[0]?.cloudCover ?? 0,
    precipIntensity: currentWeather.precipitationIntensity,
    sunrise: daily[0]?.sunrise ?? null,
    sunset: daily[0]?.sunset ?? null,
    hourly,
    daily,
    minutes: minutesStatus === 'available' ? minutes : [],
    minutesStatus,
    alerts: weatherAlerts?.alerts.map(alert => mapAlert(alert, supplements, timezone)) ?? [],
    alertsStatus: getAlertsStatus(response, supplements),
    attribution: {legalUrl: currentWeather.metadata?.attributionURL ?? DEFAULT_LEGAL_URL, logoUrls: supplements.logoUrls},
  };
}
