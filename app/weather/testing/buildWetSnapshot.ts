import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const WET_POINT = {precipChance: 0.8, precipIntensity: 2, precipForm: 'rain'} as const;

/** A snapshot with rain in the hours at `hourIndexes`, and in every minute from `firstMinuteIndex`. By default it is from 14:05, so hour 2 is 16:00. */
export function buildWetSnapshot({hourIndexes = [] as number[], firstMinuteIndex = Infinity, wetHour = {}, ...overrides}) {
  const snapshot = buildSnapshot(overrides);
  return {
    ...snapshot,
    hourly: snapshot.hourly.map((hour, index) => (hourIndexes.includes(index) ? {...hour, ...WET_POINT, conditionCode: 'Rain', ...wetHour} : hour)),
    minutes: snapshot.minutes.map((minute, index) => (index >= firstMinuteIndex ? {...minute, ...WET_POINT} : minute)),
  };
}
