import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {CityAlerts} from '@veduta/app/components/alerts/CityAlerts';
import {Screen, ScreenHeader} from '@veduta/app/components/content';
import type {RootScreenProps} from '@veduta/app/routes';

export function AlertsScreen({route}: RootScreenProps<'Alerts'>): ReactElement {
  const intl = useIntl();
  return (
    <Screen>
      <ScreenHeader title={intl.formatMessage({defaultMessage: 'Weather alerts', description: 'Title of the screen that lists a city’s alerts'})} exit="back" />
      <CityAlerts {...route.params} />
    </Screen>
  );
}
