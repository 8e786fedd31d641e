import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {ListRow, ListSection, SwitchRow} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {NotificationsBlockedNotice} from '@veduta/app/components/settings/NotificationsBlockedNotice';
import {CaptionText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useNotificationSwitch} from '@veduta/app/hooks/useNotificationSwitch';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {ALERT_DELAY_MESSAGE, CHANNEL_MESSAGES} from '@veduta/app/notifications/messages';

export function NotificationsSection(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {formatTimeOfDay} = useFormatter();
  const [reminderTime] = usePreference('reminderTime');
  const reminder = useNotificationSwitch('isReminderOn');
  const alerts = useNotificationSwitch('areAlertsOn');
  const openReminderTime = useCallback(() => navigation.navigate('ReminderTime'), [navigation]);

  return (
    <ListSection title={intl.formatMessage({defaultMessage: 'Notifications', description: 'Heading in Settings'})}>
      <Box>
        {(reminder.isBlocked || alerts.isBlocked) && <NotificationsBlockedNotice />}
        <SwitchRow icon="sunny-outline" title={intl.formatMessage(CHANNEL_MESSAGES.reminders)} isOn={reminder.isOn} onChange={reminder.setIsOn} />
      </Box>
      <ListRow icon="alarm-outline" title={intl.formatMessage(SETTINGS_TITLES.ReminderTime)} value={formatTimeOfDay(reminderTime)} onPress={openReminderTime} />
      <Box paddingBottom={12}>
        <SwitchRow icon="warning-outline" title={intl.formatMessage(CHANNEL_MESSAGES.alerts)} isOn={alerts.isOn} onChange={alerts.setIsOn} />
        <CaptionText color="textSecondary">{intl.formatMessage(ALERT_DELAY_MESSAGE)}</CaptionText>
      </Box>
    </ListSection>
  );
}
