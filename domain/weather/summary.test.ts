import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {getForecast} from '@veduta/domain/weather/forecast';
import {listNextHours} from '@veduta/domain/weather/hours';
import {isWetHour} from '@veduta/domain/weather/precipitation';
import {summarizeDay, summarizeNextHours} from '@veduta/domain/weather/summary';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const SNAPSHOT = buildSnapshot();
const RAIN = {conditionCode: 'Rain', precipChance: 0.9, precipIntensity: 2};

const buildForecast = overrides => getForecast({...SNAPSHOT, ...overrides}, new Date(SNAPSHOT.fetchedAt));

describe('for any hours', () => {
  // Runs of equal hours give long dry intervals too. Null stands for a missing hour.
  const anyChange = fc.constantFrom({}, {}, {}, RAIN, {precipChance: 0.3}, {conditionCode: 'Snow', precipChance: 0.1}, null);
  const anyRun = fc.tuple(anyChange, fc.integer({min: 1, max: 8})).map(([change, length]) => Array(length).fill(change));
  const anyForecast = fc.array(anyRun, {maxLength: 10}).map(runs => {
    const changes = runs.flat();
    return buildForecast({hourly: SNAPSHOT.hourly.flatMap((hour, index) => (changes[index] === null ? [] : [{...hour, ...changes[index]}]))});
  });

  function assertProperty(check) {
    fc.assert(
      fc.property(anyForecast, forecast => {
        const hours = listNextHours(forecast);
        check({...summarizeNextHours(forecast), hours, wetHours: hours.filter(isWetHour)});
      }),
      {numRuns: 60},
    );
  }

  test('precipitation starts with the first wet hour', () => {
    assertProperty(({precipitation, wetHours}) => expect(precipitation?.start).toBe(wetHours[0]?.time));
  });

  test('precipitation ends only at a dry hour', () => {
    assertProperty(({precipitation, hours}) => {
      fc.pre(Boolean(precipitation?.end));
      expect(isWetHour(hours.find(hour => hour.time === precipitation.end))).toBe(false);
    });
  });

  test('the first wet hour after the end is the resumption', () => {
    assertProperty(({precipitation, wetHours}) => {
      fc.pre(Boolean(precipitation?.end));
      expect(precipitation.resumption).toBe(wetHours.find(hour => hour.time > precipitation.end)?.time ?? null);
    });
  });

  test('precipitation is only possible without a likely hour', () => {
    assertProperty(({precipitation, wetHours}) => {
      fc.pre(wetHours.length > 0 && wetHours.every(hour => hour.precipChance < 0.4));
      expect(precipitation.certainty).toBe('possible');
    });
  });

  test('unqualified precipitation has no dry hour', () => {
    assertProperty(({precipitation, hours}) => {
      fc.pre(precipitation?.certainty === 'likely' && precipitation.end !== null);
      expect(hours.filter(({time}) => time >= precipitation.start && time < precipitation.end).every(isWetHour)).toBe(true);
    });
  });
});

test('observed rain overrides a dry hourly forecast', () => {
  expect(summarizeNextHours(buildForecast({conditionCode: 'Rain', precipIntensity: 2})).precipitation).toMatchObject({isUnderway: true, certainty: 'likely'});
});

test('wet minutes override a dry hourly forecast', () => {
  const minutes = SNAPSHOT.minutes.map((minute, index) => (index >= 56 ? {...minute, precipForm: 'snow'} : minute));
  expect(summarizeNextHours(buildForecast({minutes})).precipitation).toMatchObject({kind: 'snow', start: '2027-04-14T15:00:00+02:00'});
});

test.each([
  [0, true],
  [1, true],
  [2, false],
])('with 48 hours of data, day %d has isComplete %s', (dayIndex, expected) => {
  const forecast = buildForecast({});
  expect(summarizeDay(forecast, forecast.daily[dayIndex]).isComplete).toBe(expected);
});

test('a day with a chance that none of its hours shows is incomplete', () => {
  const forecast = buildForecast({});
  expect(summarizeDay(forecast, {...forecast.daily[1], precipChance: 0.4}).isComplete).toBe(false);
});

test('precipitation later in the current hour starts at its minute', () => {
  const minutes = SNAPSHOT.minutes.map((minute, index) => (index >= 27 ? {...minute, precipForm: 'rain'} : minute));
  expect(summarizeNextHours(buildForecast({minutes})).precipitation).toMatchObject({isUnderway: false, start: '2027-04-14T14:30:00+02:00'});
});
