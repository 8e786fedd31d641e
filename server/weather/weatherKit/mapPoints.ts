import {getConditionForm} from '@veduta/domain/weather/conditionCodes';
import type {Conditions, DayPoint, HourPoint, MinutePoint, PrecipitationForm} from '@veduta/domain/weather/snapshot';
import {findDayAt, findHourAt} from '@veduta/domain/weather/timeSeries';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';
import type {WeatherKitConditions, WeatherKitDay, WeatherKitHour, WeatherKitNextHour} from '@veduta/server/weather/weatherKit/responses';

const HOURS_PER_DAY = 24;

const FORMS_BY_TYPE = new Map<string | null, PrecipitationForm>([
  ['rain', 'rain'],
  ['snow', 'snow'],
  ['sleet', 'sleet'],
  ['hail', 'hail'],
  ['mixed', 'mix'],
]);

/** WeatherKit has no precipitation type for freezing rain, which only the condition code names. */
function mapForm(precipitationType: string | null, conditionCode: string): PrecipitationForm | null {
  const form = FORMS_BY_TYPE.get(precipitationType);
  const conditionForm = getConditionForm(conditionCode);
  const isFreezingRain = conditionForm === 'freezingRain' && form !== 'snow' && form !== 'hail';
  return isFreezingRain ? conditionForm : (form ?? conditionForm);
}

function isSunUp(days: DayPoint[], instant: Date): boolean {
  const day = findDayAt(days, instant);
  if (!day?.sunrise || !day.sunset) return false;
  return Date.parse(day.sunrise) <= instant.getTime() && instant.getTime() < Date.parse(day.sunset);
}

export function mapSharedConditions(conditions: WeatherKitConditions, days: DayPoint[], instant: Date): Omit<Conditions, 'cloudCover' | 'precipIntensity'> {
  return {
    temp: conditions.temperature,
    feelsLike: conditions.temperatureApparent,
    conditionCode: conditions.conditionCode,
    isDaylight: conditions.daylight ?? (Boolean(conditions.uvIndex) || isSunUp(days, instant)),
    windSpeed: conditions.windSpeed,
    windDirection: conditions.windDirection,
    windGust: conditions.windGust,
    humidity: conditions.humidity,
    uvIndex: conditions.uvIndex,
  };
}

export function mapMinutes({minutes, summary}: WeatherKitNextHour, hours: HourPoint[], timezone: string): MinutePoint[] {
  return minutes.map(({startTime, precipitationChance, precipitationIntensity}) => {
    const period = summary.findLast(candidate => candidate.startTime <= startTime && (!candidate.endTime || startTime < candidate.endTime));
    const isWet = period !== undefined && period.condition !== 'clear';
    return {
      time: formatOffsetTime(startTime, timezone),
      precipChance: precipitationChance,
      precipIntensity: precipitationIntensity,
      precipForm: isWet ? mapForm(period.condition, findHourAt(hours, startTime)?.conditionCode ?? '') : null,
    };
  });
}

export function mapHour(hour: WeatherKitHour, days: DayPoint[], timezone: string): HourPoint {
  return {
    time: formatOffsetTime(hour.forecastStart, timezone),
    ...mapSharedConditions(hour, days, hour.forecastStart),
    cloudCover: hour.cloudCover,
    precipChance: hour.precipitationChance,
    precipIntensity: hour.precipitationIntensity ?? hour.precipitationAmount ?? 0,
    precipForm: mapForm(hour.precipitationType, hour.conditionCode),
    precipAmount: hour.precipitationAmount ?? hour.precipitationIntensity,
    snowfallAmount: hour.snowfallAmount ?? hour.snowfallIntensity,
  };
}

export function mapDay(day: WeatherKitDay, timezone: string): DayPoint {
  return {
    time: formatOffsetTime(day.forecastStart, timezone),
    endTime: formatOffsetTime(day.forecastEnd, timezone),
    high: day.temperatureMax,
    low: day.temperatureMin,
    conditionCode: day.conditionCode,
    precipChance: day.precipitationChance,
    precipIntensity: (day.precipitationAmount ?? 0) / HOURS_PER_DAY,
    precipForm: mapForm(day.precipitationType, day.conditionCode),
    precipAmount: day.precipitationAmount,
    snowfallAmount: day.snowfallAmount,
    firstLight: day.sunriseCivil ? formatOffsetTime(day.sunriseCivil, timezone) : null,
    sunrise: day.sunrise ? formatOffsetTime(day.sunrise, timezone) : null,
    sunset: day.sunset ? formatOffsetTime(day.sunset, timezone) : null,
  };
}
