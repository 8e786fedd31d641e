import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {CityAlerts} from '@veduta/app/components/alerts/CityAlerts';
import {Screen, ScreenHeader} from '@veduta/app/components/content';
import type {RootScreenProps} from '@veduta/app/routes';

export function AlertScreen({route}: RootScreenProps<'Alert'>): ReactElement {
  const intl = useIntl();
  return (
    <Screen>
      <ScreenHeader title={intl.formatMessage({defaultMessage: 'Weather alert', description: 'Title of the screen with one alert'})} exit="back" />
      <CityAlerts {...route.params} />
    </Screen>
  );
}
