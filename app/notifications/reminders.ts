import {addDays, parseISO, subHours} from 'date-fns';

import type {City} from '@veduta/app/cities/city';
import {buildWeatherLink} from '@veduta/app/links';
import {formatReminder, type ReminderText, type ReminderTextSources} from '@veduta/app/notifications/reminderText';
import type {ScheduledNotification} from '@veduta/app/services/notificationCenter';
import {toDeviceDate} from '@veduta/app/utils/calendar';
import type {Clock, TimeOfDay} from '@veduta/domain/time';

/** iOS keeps 64 scheduled notifications. */
const REMINDER_DAY_COUNT = 30;
/** Android may deliver an inexact alarm this late. */
const MAX_DELIVERY_DELAY_HOURS = 1;

export const REMINDER_ID_PREFIX = 'reminder-';

interface ReminderSources extends ReminderTextSources {
  clock: Clock;
}

/** Lists each day's `time` in the phone's zone, starting with one that is past but may still be undelivered. */
function listReminderDates(time: TimeOfDay, now: Date): Date[] {
  const earliestDate = subHours(now, MAX_DELIVERY_DELAY_HOURS);
  const days = Array.from({length: REMINDER_DAY_COUNT}, (_, dayIndex) => toDeviceDate(addDays(earliestDate, dayIndex)));
  return days.map(day => parseISO(`${day}T${time}`)).filter(date => date > earliestDate);
}

/** Returns the text of the first reminder after now. */
export function formatNextReminder(sources: ReminderSources, time: TimeOfDay, city: City | null): ReminderText {
  const now = sources.clock.now();
  return formatReminder(sources, city, listReminderDates(time, now).find(date => date > now) ?? now);
}

/** A notification's text is fixed when it is scheduled, so each day gets its own instead of a repeating trigger. */
export function buildReminders(sources: ReminderSources, time: TimeOfDay, city: City | null): ScheduledNotification[] {
  return listReminderDates(time, sources.clock.now()).map(date => ({
    ...formatReminder(sources, city, date),
    id: `reminder-${date.getTime()}`,
    channel: 'reminders',
    url: buildWeatherLink(city?.id),
    date,
    followsWallClock: true,
  }));
}
