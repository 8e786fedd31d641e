import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {ListRow} from '@veduta/app/components/content';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {useWidgetCity} from '@veduta/app/hooks/useWidget';

export function WidgetCityRow(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const city = useWidgetCity();
  const chooseCity = useCallback(() => navigation.navigate(city ? 'WidgetCity' : 'Cities'), [city, navigation]);
  return <ListRow icon="location-outline" title={intl.formatMessage(SETTINGS_TITLES.WidgetCity)} value={city?.place.name} onPress={chooseCity} />;
}
