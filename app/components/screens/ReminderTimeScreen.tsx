import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Footnote, Screen, ScreenHeader, ScrollContent, Section, SegmentedChoice} from '@veduta/app/components/content';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {ReminderPreview} from '@veduta/app/components/settings/ReminderPreview';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {toEpochDayTime} from '@veduta/domain/time';

const MINUTE_STEP = 5;
const HOURS = Array.from({length: 24}, (_, hour) => String(hour).padStart(2, '0'));
const MINUTES = Array.from({length: 60 / MINUTE_STEP}, (_, index) => String(index * MINUTE_STEP).padStart(2, '0'));
const MINUTE_OPTIONS = MINUTES.map(minute => ({value: minute, label: `:${minute}`}));

export function ReminderTimeScreen(): ReactElement {
  const intl = useIntl();
  const {formatHour} = useFormatter();
  const [uses24HourClock] = usePreference('uses24HourClock');
  const [time, setTime] = usePreference('reminderTime');
  const [selectedHour, selectedMinute] = time.split(':');
  const selectHour = useCallback((hour: string) => setTime(`${hour}:${selectedMinute}`), [selectedMinute, setTime]);
  const selectMinute = useCallback((minute: string) => setTime(`${selectedHour}:${minute}`), [selectedHour, setTime]);

  const hourOptions = HOURS.map(hour => ({value: hour, label: uses24HourClock ? hour : formatHour(toEpochDayTime(`${hour}:00`))}));
  const hourTitle = intl.formatMessage({defaultMessage: 'Hour', description: 'Heading in the time picker'});
  const minuteTitle = intl.formatMessage({defaultMessage: 'Minute', description: 'Heading in the time picker'});

  return (
    <Screen>
      <ScreenHeader title={intl.formatMessage(SETTINGS_TITLES.ReminderTime)} exit="back" />
      <ScrollContent contentContainerStyle={{gap: 0}}>
        <ReminderPreview time={time} />
        <Section title={hourTitle} paddingTop={16}>
          <SegmentedChoice label={hourTitle} options={hourOptions} columnCount={uses24HourClock ? 6 : 4} selectedValue={selectedHour} onSelect={selectHour} />
        </Section>
        <Section title={minuteTitle} paddingTop={4} paddingBottom={16}>
          <SegmentedChoice label={minuteTitle} options={MINUTE_OPTIONS} columnCount={6} selectedValue={selectedMinute} onSelect={selectMinute} />
        </Section>
        <Footnote>{intl.formatMessage({defaultMessage: 'The reminder follows your phone’s clock.', description: 'Under the time picker'})}</Footnote>
      </ScrollContent>
    </Screen>
  );
}
