import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {ListRow, ListSection} from '@veduta/app/components/content';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {NotificationSwitch} from '@veduta/app/components/settings/NotificationSwitch';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {usePreference} from '@veduta/app/hooks/usePreference';

export function NotificationsSection(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {formatTimeOfDay} = useFormatter();
  const [reminderTime] = usePreference('reminderTime');
  const openReminderTime = useCallback(() => navigation.navigate('ReminderTime'), [navigation]);

  return (
    <ListSection title={intl.formatMessage({defaultMessage: 'Notifications', description: 'Heading in Settings'})}>
      <NotificationSwitch channel="reminders" icon="sunny-outline" />
      <ListRow icon="alarm-outline" title={intl.formatMessage(SETTINGS_TITLES.ReminderTime)} value={formatTimeOfDay(reminderTime)} onPress={openReminderTime} />
      <NotificationSwitch channel="alerts" icon="warning-outline" />
    </ListSection>
  );
}
