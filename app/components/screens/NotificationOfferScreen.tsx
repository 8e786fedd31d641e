import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Button, FittedSheet} from '@veduta/app/components/content';
import {Box, Separator} from '@veduta/app/components/core';
import {AlertDelayNote} from '@veduta/app/components/notifications/AlertDelayNote';
import {NotificationSwitch} from '@veduta/app/components/notifications/NotificationSwitch';
import {BodyText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {usePreference} from '@veduta/app/hooks/usePreference';
import type {RootScreenProps} from '@veduta/app/routes';

export function NotificationOfferScreen({navigation}: RootScreenProps<'NotificationOffer'>): ReactElement {
  const intl = useIntl();
  const {formatTimeOfDay} = useFormatter();
  const [reminderTime] = usePreference('reminderTime');
  const closeSheet = useCallback(() => navigation.goBack(), [navigation]);

  return (
    <FittedSheet title={intl.formatMessage({defaultMessage: 'Wake up to the weather', description: 'Title of the dialog that offers notifications'})}>
      <BodyText color="textSecondary">
        {intl.formatMessage(
          {defaultMessage: 'Get the day’s forecast at {time}, and official alerts for your cities.', description: 'Message of the dialog that offers notifications'},
          {time: formatTimeOfDay(reminderTime)},
        )}
      </BodyText>
      <Box>
        <NotificationSwitch channel="reminders" />
        <Separator />
        <NotificationSwitch channel="rain" />
        <Separator />
        <NotificationSwitch channel="alerts" />
        <AlertDelayNote />
      </Box>
      <Button label={intl.formatMessage({defaultMessage: 'Done', description: 'Button that closes the dialog that offers notifications'})} onPress={closeSheet} />
    </FittedSheet>
  );
}
