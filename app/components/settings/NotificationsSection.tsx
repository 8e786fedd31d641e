import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {ListRow, ListSection} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {AlertDelayNote} from '@veduta/app/components/notifications/AlertDelayNote';
import {NotificationSwitch} from '@veduta/app/components/notifications/NotificationSwitch';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {usePreference} from '@veduta/app/hooks/usePreference';

export function NotificationsSection(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {formatTimeOfDay} = useFormatter();
  const [reminderTime] = usePreference('reminderTime');
  const openNotifications = useCallback(() => navigation.navigate('Notifications'), [navigation]);

  return (
    <ListSection title={intl.formatMessage(SETTINGS_TITLES.Notifications)}>
      <NotificationSwitch channel="reminders" subtitle={formatTimeOfDay(reminderTime)} />
      <NotificationSwitch channel="rain" />
      <Box>
        <NotificationSwitch channel="alerts" />
        <AlertDelayNote />
      </Box>
      <ListRow
        icon="options-outline"
        title={intl.formatMessage({defaultMessage: 'Times and cities', description: 'Row in Settings that opens the options of the notifications'})}
        onPress={openNotifications}
      />
    </ListSection>
  );
}
