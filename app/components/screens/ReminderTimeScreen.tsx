import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Footnote, Screen, ScreenHeader, ScrollContent, Section} from '@veduta/app/components/content';
import {usePlatformControls} from '@veduta/app/components/platform/platformControls';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {ReminderPreview} from '@veduta/app/components/settings/ReminderPreview';
import {usePreference} from '@veduta/app/hooks/usePreference';

export function ReminderTimeScreen(): ReactElement {
  const intl = useIntl();
  const {TimePicker} = usePlatformControls();
  const [uses24HourClock] = usePreference('uses24HourClock');
  const [time, setTime] = usePreference('reminderTime');

  return (
    <Screen>
      <ScreenHeader title={intl.formatMessage(SETTINGS_TITLES.ReminderTime)} exit="back" />
      <ScrollContent contentContainerStyle={{gap: 0}}>
        <ReminderPreview time={time} />
        <Section>
          <TimePicker time={time} uses24HourClock={uses24HourClock} onChange={setTime} />
        </Section>
        <Footnote>{intl.formatMessage({defaultMessage: 'The reminder follows your phone’s clock.', description: 'Under the time picker'})}</Footnote>
      </ScrollContent>
    </Screen>
  );
}
