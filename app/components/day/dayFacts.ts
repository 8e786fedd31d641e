import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {startOfMinute} from 'date-fns/startOfMinute';
import type {IntlShape} from 'react-intl';

import type {Formatter} from '@veduta/app/lang/formatter';
import {createForecastLabels} from '@veduta/app/weather/forecastLabels';
import {FORM_MESSAGES} from '@veduta/app/weather/formatOutlook';
import {formatUvLevel, formatWindDetails, METRIC_NAMES} from '@veduta/app/weather/metrics';
import {MISSING_VALUE, WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {findPeak} from '@veduta/domain/weather/hours';
import {getPrecipitationForm, getSnowfall, isWetHour} from '@veduta/domain/weather/precipitation';
import type {DayPoint, HourPoint} from '@veduta/domain/weather/snapshot';
import {dropPastHours} from '@veduta/domain/weather/timeSeries';

const MAX_PEAK_SHORTFALL_CELSIUS = 2;

interface DayFact {
  title: string;
  value: string;
  caption: string | null;
}

interface FactInputs {
  intl: IntlShape;
  formatter: Formatter;
  day: DayPoint;
  hours: HourPoint[];
  now: Date;
}

function getTemperatureFact({intl, formatter: {formatHour, formatTemperature}, day, hours}: FactInputs): DayFact {
  const peak = findPeak(hours, 'temp');
  // A day that lacks hours may also lack its warmest one.
  const isPeakKnown = peak !== null && day.high - peak.value <= MAX_PEAK_SHORTFALL_CELSIUS;
  return {
    title: intl.formatMessage({defaultMessage: 'High, low', description: 'Label of a day’s highest and lowest temperature'}),
    value: `${formatTemperature(day.high)} / ${formatTemperature(day.low)}`,
    caption: isPeakKnown ? intl.formatMessage({defaultMessage: 'Warmest at {time}', description: 'Under a day’s temperatures'}, {time: formatHour(peak.hour.time)}) : null,
  };
}

function formatPrecipitationCaption({intl, formatter, day, hours, now}: FactInputs): string {
  const chance = createForecastLabels(intl, formatter).formatChance(day.precipChance);
  if (chance === null) {
    return day.precipAmount || isWetHour(day)
      ? intl.formatMessage({defaultMessage: 'Unlikely', description: 'Under a day’s amount of precipitation'})
      : intl.formatMessage(WEATHER_MESSAGES.noneExpected);
  }
  const details = intl.formatMessage(
    {defaultMessage: '{chance}{count, plural, =0 {} one {, over # hour} other {, over # hours}}', description: 'The chance of precipitation, and how long it lasts'},
    {chance, count: dropPastHours(hours, now).filter(isWetHour).length},
  );
  if (Date.parse(day.time) > now.getTime()) return details;
  return intl.formatMessage(
    {defaultMessage: 'Still to come: {details}', description: 'Under the precipitation of the rest of today; details are such as "90%, over 4 hours"'},
    {details},
  );
}

/** The amount of the current day is that of its remaining hours. */
function getPrecipitationFact(inputs: FactInputs): DayFact {
  const {intl, formatter, day} = inputs;
  const title = intl.formatMessage(FORM_MESSAGES[getPrecipitationForm({...day, temp: day.high})]);
  const snowfall = getSnowfall(day);
  const liquidAmount = day.precipAmount === null ? MISSING_VALUE : formatter.formatPrecipitation(day.precipAmount);
  return {
    title,
    value: snowfall === null ? liquidAmount : formatter.formatSnowfall(snowfall),
    caption: formatPrecipitationCaption(inputs),
  };
}

function getWindFact({intl, formatter, hours}: FactInputs): DayFact {
  const peak = findPeak(hours, 'windSpeed');
  return {
    title: intl.formatMessage(METRIC_NAMES.wind),
    value: peak ? formatter.formatWindSpeed(peak.value) : MISSING_VALUE,
    caption: peak
      ? formatWindDetails(intl, formatter, {windDirection: peak.hour.windDirection, windGust: findPeak(hours, 'windGust')?.value ?? null})
      : intl.formatMessage(WEATHER_MESSAGES.noData),
  };
}

function getUvFact({intl, formatter, hours}: FactInputs): DayFact {
  const title = intl.formatMessage({defaultMessage: 'UV peak', description: 'Label of a day’s highest UV index'});
  const peak = findPeak(hours, 'uvIndex');
  if (!peak) return {title, value: MISSING_VALUE, caption: intl.formatMessage(WEATHER_MESSAGES.noData)};
  return {
    title,
    value: `${intl.formatNumber(peak.value)} ${formatUvLevel(intl, peak.value)}`,
    caption: peak.value > 0 ? intl.formatMessage({defaultMessage: 'At {time}', description: 'When the UV index is highest'}, {time: formatter.formatHour(peak.hour.time)}) : null,
  };
}

function getSunFact({intl, formatter, day}: FactInputs, kind: 'sunrise' | 'sunset', caption: string | null): DayFact {
  const time = day[kind];
  return {title: intl.formatMessage(WEATHER_MESSAGES[kind]), value: time ? formatter.formatTime(time) : MISSING_VALUE, caption};
}

function formatFirstLight({intl, formatter, day: {firstLight}}: FactInputs): string | null {
  return firstLight && intl.formatMessage({defaultMessage: 'First light {time}', description: 'The start of morning twilight'}, {time: formatter.formatTime(firstLight)});
}

function formatDayLength({intl, day: {sunrise, sunset}}: FactInputs): string | null {
  const minuteCount = sunrise && sunset ? differenceInMinutes(startOfMinute(sunset), startOfMinute(sunrise)) : 0;
  // At high latitudes a date's sunset can precede its sunrise.
  if (minuteCount <= 0) return null;
  return intl.formatMessage(
    {defaultMessage: '{hours} h {minutes} min of day', description: 'The time from sunrise to sunset'},
    {hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60},
  );
}

export function listDayFacts(inputs: FactInputs): DayFact[] {
  return [
    getTemperatureFact(inputs),
    getPrecipitationFact(inputs),
    getWindFact(inputs),
    getUvFact(inputs),
    getSunFact(inputs, 'sunrise', formatFirstLight(inputs)),
    getSunFact(inputs, 'sunset', formatDayLength(inputs)),
  ];
}
