import {createFormatter} from '@veduta/app/lang/formatter';
import {createAppIntl} from '@veduta/app/lang/intl';
import {createSummaryFormat} from '@veduta/app/weather/summaryFormat';
import {systemClock} from '@veduta/domain/time';
import {getForecast} from '@veduta/domain/weather/forecast';
import {summarizeDay, summarizeNextHours} from '@veduta/domain/weather/summary';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const RAIN = {conditionCode: 'Rain', precipChance: 0.9, precipIntensity: 2};
const STORM = {...RAIN, conditionCode: 'Thunderstorms', windGust: 72};
const FIRST_HOUR = 14;

function createFormat(language = 'en') {
  const intl = createAppIntl(language, console);
  return createSummaryFormat(intl, createFormatter(intl, {unit: 'F', uses24HourClock: language !== 'en', windUnit: 'milesPerHour'}, systemClock));
}

/** It is 14:05. Each range is `[start, end, conditions]`, in hours since today's midnight. */
function buildForecast(ranges) {
  const getConditions = hour => ranges.find(([start, end]) => hour >= start && hour < end)?.[2];
  const snapshot = buildSnapshot(getConditions(FIRST_HOUR));
  const hourly = snapshot.hourly.map((hour, index) => ({...hour, ...getConditions(FIRST_HOUR + index)}));
  return getForecast({...snapshot, hourly}, new Date(snapshot.fetchedAt));
}

const normalizeSpaces = text => text?.replace(/\s/g, ' ');

test.each([
  ['A mild, sunny afternoon. Dry for the next 24 hours.', []],
  ['Rain until 7 pm, then dry.', [[14, 19, RAIN]]],
  ['Rain until 12 am, then dry.', [[14, 24, RAIN]]],
  ['Rain until 3 am tomorrow, then dry.', [[14, 27, RAIN]]],
  ['Rain for the next 24 hours.', [[14, 60, RAIN]]],
  ['A mild, sunny start, then rain possible from 4 to 6 pm.', [[16, 18, {precipChance: 0.38}]]],
  ['A mild, sunny afternoon, then rain tomorrow from 11 am.', [[35, 60, RAIN]]],
  [
    'Rain on and off until 8 pm, then dry.',
    [
      [14, 16, RAIN],
      [18, 20, RAIN],
    ],
  ],
  [
    'Rain until 4 pm. More is possible from 10 pm.',
    [
      [14, 16, RAIN],
      [22, 23, RAIN],
    ],
  ],
])('the next hours read "%s"', (expected, ranges) => {
  expect(normalizeSpaces(createFormat().formatSentence(summarizeNextHours(buildForecast(ranges))))).toBe(expected);
});

test.each([
  ['Rain until 7 pm', [[14, 19, RAIN]]],
  ['Storms 3 to 7 pm', [[15, 19, STORM]]],
  ['Rain tomorrow 9 am to 1 pm', [[33, 37, RAIN]]],
  [undefined, []],
])('the precipitation line is %s', (expected, ranges) => {
  expect(normalizeSpaces(createFormat().formatPrecipitationLine(summarizeNextHours(buildForecast(ranges))))).toBe(expected);
});

test.each([
  ['en', 'A mild, sunny morning, then storms from 2 to 7 pm with gusts to 45 mph.'],
  ['de', 'Am Vormittag mild und sonnig, dann von 14:00 bis 19:00 Gewitter mit Böen bis 45 mph.'],
  ['fr', 'Temps doux et ensoleillé le matin, puis orages de 14:00 à 19:00 avec des rafales à 45 mph.'],
])('describes a stormy day in %s', (language, expected) => {
  const forecast = buildForecast([[38, 43, STORM]]);
  expect(normalizeSpaces(createFormat(language).formatSentence(summarizeDay(forecast, forecast.daily[1])))).toBe(expected);
});

test('calls a complete day without precipitation dry', () => {
  const forecast = buildForecast([]);
  expect(createFormat().formatSentence(summarizeDay(forecast, forecast.daily[1]))).toBe('A mild, sunny day, staying dry.');
});

test('does not call a day with missing hours dry', () => {
  const forecast = buildForecast([]);
  expect(createFormat().formatSentence(summarizeDay(forecast, forecast.daily[2]))).not.toMatch(/dry/i);
});

test('says nothing about a day without hours', () => {
  const forecast = buildForecast([]);
  expect(createFormat().formatSentence(summarizeDay(forecast, forecast.daily[5]))).toBeNull();
});
