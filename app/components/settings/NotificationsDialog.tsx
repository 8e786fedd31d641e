import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Button, Dialog, SwitchRow} from '@veduta/app/components/content';
import {Box, Separator} from '@veduta/app/components/core';
import {NotificationsBlockedNotice} from '@veduta/app/components/settings/NotificationsBlockedNotice';
import {CaptionText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useNotificationSwitch} from '@veduta/app/hooks/useNotificationSwitch';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {ALERT_DELAY_MESSAGE, CHANNEL_MESSAGES} from '@veduta/app/notifications/messages';

interface NotificationsDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export function NotificationsDialog({isOpen, onClose}: NotificationsDialogProps): ReactElement {
  const intl = useIntl();
  const {formatTimeOfDay} = useFormatter();
  const [reminderTime] = usePreference('reminderTime');
  const reminder = useNotificationSwitch('isReminderOn');
  const alerts = useNotificationSwitch('areAlertsOn');

  return (
    <Dialog
      isOpen={isOpen}
      title={intl.formatMessage({defaultMessage: 'Wake up to the weather', description: 'Title of the dialog that offers notifications'})}
      message={intl.formatMessage(
        {defaultMessage: 'Get the day’s forecast at {time}, and official alerts for your cities.', description: 'Message of the dialog that offers notifications'},
        {time: formatTimeOfDay(reminderTime)},
      )}
      onDismiss={onClose}>
      <Box paddingBottom={8}>
        {(reminder.isBlocked || alerts.isBlocked) && <NotificationsBlockedNotice />}
        <SwitchRow title={intl.formatMessage(CHANNEL_MESSAGES.reminders)} isOn={reminder.isOn} onChange={reminder.setIsOn} />
        <Separator />
        <SwitchRow title={intl.formatMessage(CHANNEL_MESSAGES.alerts)} isOn={alerts.isOn} onChange={alerts.setIsOn} />
        <CaptionText color="textSecondary">{intl.formatMessage(ALERT_DELAY_MESSAGE)}</CaptionText>
      </Box>
      <Button label={intl.formatMessage({defaultMessage: 'Done', description: 'Button that closes the dialog that offers notifications'})} onPress={onClose} />
    </Dialog>
  );
}
