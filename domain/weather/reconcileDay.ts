import {getConditionForm} from '@veduta/domain/weather/conditionCodes';
import {getWettestHour} from '@veduta/domain/weather/precipitation';
import type {DayPoint, HourPoint} from '@veduta/domain/weather/snapshot';

function sumAmounts(amounts: (number | null)[]): number | null {
  return amounts.reduce<number | null>((total, amount) => (total === null || amount === null ? null : total + amount), 0);
}

function getRemainingConditionCode(today: DayPoint, hours: HourPoint[]): string {
  const precipitatingHours = hours.filter(hour => getConditionForm(hour.conditionCode) !== null);
  if (getConditionForm(today.conditionCode) === null) return today.conditionCode;
  if (precipitatingHours.length > 0) return getWettestHour(precipitatingHours).conditionCode;
  const byCloudCover = [...hours].sort((first, second) => first.cloudCover - second.cloudCover);
  return byCloudCover[Math.floor(hours.length / 2)]?.conditionCode ?? today.conditionCode;
}

/** Widens the day's range to include `temps`, since the provider's datasets come from different model runs. */
export function widenTempRange(day: DayPoint, temps: number[]): DayPoint {
  return {...day, high: Math.max(day.high, ...temps), low: Math.min(day.low, ...temps)};
}

/** Replaces the precipitation of `today` with that of its `remainingHours`. */
export function describeRestOfDay(today: DayPoint, remainingHours: HourPoint[]): DayPoint {
  if (remainingHours.length === 0) return today;
  return {
    ...today,
    conditionCode: getRemainingConditionCode(today, remainingHours),
    precipChance: Math.max(...remainingHours.map(hour => hour.precipChance)),
    precipForm: getWettestHour(remainingHours).precipForm,
    precipAmount: sumAmounts(remainingHours.map(hour => hour.precipAmount)),
    snowfallAmount: sumAmounts(remainingHours.map(hour => hour.snowfallAmount)),
  };
}
