import type {Place} from '@veduta/domain/place';
import {type DatasetStatus, type MinutePoint, SNAPSHOT_DAY_COUNT, SNAPSHOT_MINUTE_COUNT, type WeatherSnapshot} from '@veduta/domain/weather/snapshot';
import {dropPastDays, dropPastMinutes, findHourAt, getSunTimes, splitHours} from '@veduta/domain/weather/timeSeries';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';
import type {LogoUrls} from '@veduta/server/weather/weatherKit/client';
import {mapAlerts} from '@veduta/server/weather/weatherKit/mapAlerts';
import {mapDay, mapHour, mapMinutes, mapSharedConditions} from '@veduta/server/weather/weatherKit/mapPoints';
import type {WeatherResponse} from '@veduta/server/weather/weatherKit/responses';

export const DEFAULT_LEGAL_URL = 'https://developer.apple.com/weatherkit/data-source-attribution/';

/** The results of the calls that accompany a weather request. Each is null when its call failed. */
export interface OptionalResponses {
  availableDatasets: string[] | null;
  logoUrls: LogoUrls | null;
}

/** An empty or absent dataset is ambiguous, so coverage comes from the availability endpoint. */
function getMinutesStatus(response: WeatherResponse, minutes: MinutePoint[], {availableDatasets}: OptionalResponses): DatasetStatus {
  if (response.forecastNextHour?.metadata?.temporarilyUnavailable) return 'failed';
  if (minutes.length > 0) return 'available';
  return availableDatasets && !availableDatasets.includes('forecastNextHour') ? 'unsupported' : 'failed';
}

export function mapSnapshot(response: WeatherResponse, optionalResponses: OptionalResponses, {id, timezone}: Place, fetchedAt: Date): WeatherSnapshot {
  const {currentWeather, forecastDaily, forecastHourly, forecastNextHour} = response;
  const allDays = forecastDaily?.days.map(day => mapDay(day, timezone)) ?? [];
  const allHours = forecastHourly?.hours.map(hour => mapHour(hour, allDays, timezone)) ?? [];
  const allMinutes = forecastNextHour ? mapMinutes(forecastNextHour, allHours, timezone) : [];
  const minutes = dropPastMinutes(allMinutes, fetchedAt).slice(0, SNAPSHOT_MINUTE_COUNT);
  const minutesStatus = getMinutesStatus(response, minutes, optionalResponses);

  return {
    cityId: id,
    fetchedAt: formatOffsetTime(fetchedAt, timezone),
    ...mapSharedConditions(currentWeather, allDays, fetchedAt),
    cloudCover: currentWeather.cloudCover ?? findHourAt(allHours, fetchedAt)?.cloudCover ?? 0,
    precipIntensity: currentWeather.precipitationIntensity,
    dewPoint: currentWeather.temperatureDewPoint,
    pressure: currentWeather.pressure,
    pressureTrend: currentWeather.pressureTrend,
    visibility: currentWeather.visibility,
    ...getSunTimes(allDays, fetchedAt),
    ...splitHours(allHours, fetchedAt),
    daily: dropPastDays(allDays, fetchedAt).slice(0, SNAPSHOT_DAY_COUNT),
    minutes: minutesStatus === 'available' ? minutes : [],
    minutesStatus,
    ...mapAlerts(response, optionalResponses.availableDatasets, timezone, fetchedAt),
    attribution: {legalUrl: currentWeather.metadata?.attributionURL ?? DEFAULT_LEGAL_URL, logoUrls: optionalResponses.logoUrls},
  };
}
