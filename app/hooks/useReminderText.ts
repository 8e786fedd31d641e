import {useStore} from 'zustand';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useWidgetCity} from '@veduta/app/hooks/useWidget';
import {formatNextReminder} from '@veduta/app/notifications/reminders';
import type {ReminderText} from '@veduta/app/notifications/reminderText';
import type {TimeOfDay} from '@veduta/domain/time';

/** The text of the next morning reminder at `time`. */
export function useReminderText(time: TimeOfDay): ReminderText {
  const {locale, services, weather} = useRuntime();
  useStore(weather.snapshots);
  return formatNextReminder({clock: services.clock, locale, weather}, time, useWidgetCity());
}
