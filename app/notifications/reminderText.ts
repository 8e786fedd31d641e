import {addHours} from 'date-fns';

import type {City} from '@veduta/app/cities/city';
import {formatPlaceLocative} from '@veduta/app/cities/placeNames';
import type {Locale} from '@veduta/app/lang/locale';
import type {LocalNotification} from '@veduta/app/services/notificationCenter';
import {createForecastLabels} from '@veduta/app/weather/forecastLabels';
import {createSummaryFormat} from '@veduta/app/weather/summaryFormat';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {WeatherStore} from '@veduta/app/weather/weatherStore';
import {type Forecast, getForecast} from '@veduta/domain/weather/forecast';
import type {DayPoint} from '@veduta/domain/weather/snapshot';
import {type PrecipitationSpan, summarizeDay} from '@veduta/domain/weather/summary';
import {findDayAt} from '@veduta/domain/weather/timeSeries';

/** With no more than this left of the city's day, from 15:00, the reminder is about the next. */
const MIN_REMAINING_HOURS = 9;

export interface ReminderTextSources {
  locale: Locale;
  weather: WeatherStore;
}

export type ReminderText = Pick<LocalNotification, 'title' | 'body'>;

function needsUmbrella({certainty, kind}: PrecipitationSpan): boolean {
  return certainty !== 'possible' && (kind === 'rain' || kind === 'thunderstorm');
}

/** "Rain 2 to 7 PM, high 19°, low 9°. Take an umbrella." A day without wet hours starts with its condition instead. */
function formatDay(locale: Locale, forecast: Forecast, day: DayPoint): string {
  const intl = locale.getIntl();
  const formatter = locale.getFormatter();
  const summary = summarizeDay(forecast, day);
  if (!summary.precipitation) return createForecastLabels(intl, formatter).summarizeDay(day);

  const range = intl.formatMessage(WEATHER_MESSAGES.highLowLabel, {high: formatter.formatTemperature(day.high), low: formatter.formatTemperature(day.low)});
  const text = [createSummaryFormat(intl, formatter).formatPrecipitationLine(summary), range].join(', ');
  const {resumption} = summary.precipitation;
  const sentences = [
    `${text}.`,
    needsUmbrella(summary.precipitation) && intl.formatMessage({defaultMessage: 'Take an umbrella.', description: 'Part of the morning reminder on a rainy day'}),
    resumption &&
      intl.formatMessage(
        {defaultMessage: 'From {time}, more is possible.', description: 'Ends the morning reminder when precipitation resumes later'},
        {time: formatter.formatHour(resumption)},
      ),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Formats the reminder that is delivered at `date`. Beyond the stored forecast it only invites the user to open the app. */
export function formatReminder({locale, weather}: ReminderTextSources, city: City | null, date: Date): ReminderText {
  const intl = locale.getIntl();
  const invitation = intl.formatMessage({defaultMessage: 'Open Veduta to see the forecast.', description: 'Text of the morning reminder when no forecast is stored for its day'});
  if (!city) return {title: intl.formatMessage({defaultMessage: 'Today’s weather', description: 'Title of the morning reminder when the user has no city'}), body: invitation};

  const snapshot = weather.findSnapshot(city);
  const forecast = snapshot && getForecast(snapshot, date);
  const day = forecast && findDayAt(forecast.daily, addHours(date, MIN_REMAINING_HOURS));
  const isTomorrow = day && Date.parse(day.time) > date.getTime();
  const place = formatPlaceLocative(intl, city.place);
  return {
    title: isTomorrow
      ? intl.formatMessage({defaultMessage: 'Tomorrow {place}', description: 'Title of the morning reminder. The place is “in Paris”'}, {place})
      : intl.formatMessage({defaultMessage: 'Today {place}', description: 'Title of the morning reminder. The place is “in Paris”'}, {place}),
    body: day ? formatDay(locale, forecast, day) : invitation,
  };
}
