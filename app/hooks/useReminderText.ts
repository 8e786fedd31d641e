import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useWidgetCity} from '@veduta/app/hooks/useWidget';
import {formatReminder, type ReminderText} from '@veduta/app/notifications/reminders';

/** The text of today's morning reminder. */
export function useReminderText(): ReminderText {
  const {locale, services, weather} = useRuntime();
  return formatReminder({locale, weather}, useWidgetCity(), services.clock.now());
}
