import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Button, Dialog} from '@veduta/app/components/content';
import {Box, Separator} from '@veduta/app/components/core';
import {NotificationSwitch} from '@veduta/app/components/settings/NotificationSwitch';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {usePreference} from '@veduta/app/hooks/usePreference';

interface NotificationsDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export function NotificationsDialog({isOpen, onClose}: NotificationsDialogProps): ReactElement {
  const intl = useIntl();
  const {formatTimeOfDay} = useFormatter();
  const [reminderTime] = usePreference('reminderTime');

  return (
    <Dialog
      isOpen={isOpen}
      title={intl.formatMessage({defaultMessage: 'Wake up to the weather', description: 'Title of the dialog that offers notifications'})}
      message={intl.formatMessage(
        {defaultMessage: 'Get the day’s forecast at {time}, and official alerts for your cities.', description: 'Message of the dialog that offers notifications'},
        {time: formatTimeOfDay(reminderTime)},
      )}
      onDismiss={onClose}>
      <Box>
        <NotificationSwitch channel="reminders" />
        <Separator />
        <NotificationSwitch channel="alerts" />
      </Box>
      <Button label={intl.formatMessage({defaultMessage: 'Done', description: 'Button that closes the dialog that offers notifications'})} onPress={onClose} />
    </Dialog>
  );
}
