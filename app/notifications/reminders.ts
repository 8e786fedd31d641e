import {addDays, parseISO, subHours} from 'date-fns';

import type {City} from '@veduta/app/cities/city';
import type {Locale} from '@veduta/app/lang/locale';
import {buildWeatherLink} from '@veduta/app/links';
import type {ScheduledNotification} from '@veduta/app/services/notificationCenter';
import {toDeviceDate} from '@veduta/app/utils/calendar';
import {createForecastLabels} from '@veduta/app/weather/forecastLabels';
import type {WeatherStore} from '@veduta/app/weather/weatherStore';
import type {Clock, TimeOfDay} from '@veduta/domain/time';
import {findDayAt} from '@veduta/domain/weather/timeSeries';

/** iOS keeps 64 scheduled notifications. */
const REMINDER_DAY_COUNT = 30;
/** Android may deliver an inexact alarm this late. */
const MAX_DELIVERY_DELAY_HOURS = 1;

interface ReminderSources {
  clock: Clock;
  locale: Locale;
  weather: WeatherStore;
}

export type ReminderText = Pick<ScheduledNotification, 'title' | 'body'>;

/** Lists each day's `time` in the phone's zone, starting with one that is past but may still be undelivered. */
function listReminderDates(time: TimeOfDay, now: Date): Date[] {
  const earliestDate = subHours(now, MAX_DELIVERY_DELAY_HOURS);
  const days = Array.from({length: REMINDER_DAY_COUNT}, (_, dayIndex) => toDeviceDate(addDays(earliestDate, dayIndex)));
  return days.map(day => parseISO(`${day}T${time}`)).filter(date => date > earliestDate);
}

/** Formats the reminder for `date`. Beyond the stored forecast it only invites the user to open the app. */
export function formatReminder({locale, weather}: Omit<ReminderSources, 'clock'>, city: City | null, date: Date): ReminderText {
  const intl = locale.getIntl();
  const snapshot = city && weather.findSnapshot(city);
  const day = snapshot && findDayAt(snapshot.daily, date);
  return {
    title: city
      ? intl.formatMessage({defaultMessage: 'Today in {city}', description: 'Title of the morning reminder'}, {city: city.place.name})
      : intl.formatMessage({defaultMessage: 'Today’s weather', description: 'Title of the morning reminder when the user has no city'}),
    body: day
      ? createForecastLabels(intl, locale.getFormatter()).summarizeDay(day)
      : intl.formatMessage({defaultMessage: 'Open Veduta to see the forecast.', description: 'Text of the morning reminder when no forecast is stored for its day'}),
  };
}

/** A notification's text is fixed when it is scheduled, so each day gets its own instead of a repeating trigger. */
export function buildReminders(sources: ReminderSources, time: TimeOfDay, city: City | null): ScheduledNotification[] {
  return listReminderDates(time, sources.clock.now()).map(date => ({
    ...formatReminder(sources, city, date),
    id: `reminder-${date.getTime()}`,
    channel: 'reminders',
    url: buildWeatherLink(city?.id),
    date,
  }));
}
