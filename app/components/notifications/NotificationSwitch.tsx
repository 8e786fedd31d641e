import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {SwitchRow, TextButton} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {useNotificationSwitch} from '@veduta/app/hooks/useNotificationSwitch';
import {useOpenSettings} from '@veduta/app/hooks/useOpenSettings';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {CHANNEL_MESSAGES} from '@veduta/app/notifications/messages';
import type {NotificationChannel} from '@veduta/app/services/notificationCenter';

const CHANNEL_SWITCHES = {
  reminders: {preferenceKey: 'isReminderOn', icon: 'sunny-outline'},
  rain: {preferenceKey: 'isRainWarningOn', icon: 'umbrella-outline'},
  alerts: {preferenceKey: 'areAlertsOn', icon: 'warning-outline'},
} as const;

function BlockedNotice(): ReactElement {
  const intl = useIntl();
  const openSettings = useOpenSettings();
  const message = intl.formatMessage({
    defaultMessage: 'Notifications are off for Veduta. Allow them in your phone’s settings.',
    description: 'The notification permission is denied',
  });
  useAnnouncement(message);
  return (
    <Box align="flex-start" background="warningBackground" radius="control" paddingX={12} paddingTop={12} style={{marginBottom: 12}}>
      <SmallText color="warning" weight="bold">
        {message}
      </SmallText>
      <TextButton role="link" size="medium" label={intl.formatMessage(COMMON_MESSAGES.openSettings)} onPress={openSettings} />
    </Box>
  );
}

interface NotificationSwitchProps {
  channel: NotificationChannel;
  subtitle?: string;
}

export function NotificationSwitch({channel, subtitle}: NotificationSwitchProps): ReactElement {
  const intl = useIntl();
  const {preferenceKey, icon} = CHANNEL_SWITCHES[channel];
  const {isOn, setIsOn, isBlocked} = useNotificationSwitch(preferenceKey);
  return (
    <Box>
      <SwitchRow icon={icon} title={intl.formatMessage(CHANNEL_MESSAGES[channel])} subtitle={subtitle} isOn={isOn} onChange={setIsOn} />
      {isBlocked && <BlockedNotice />}
    </Box>
  );
}
