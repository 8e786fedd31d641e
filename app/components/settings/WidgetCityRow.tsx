import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {formatDistinctPlaceName} from '@veduta/app/cities/placeNames';
import {ListRow} from '@veduta/app/components/content';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {useCities} from '@veduta/app/hooks/useCities';
import {useWidgetCity} from '@veduta/app/hooks/useWidget';

export function WidgetCityRow(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const city = useWidgetCity();
  const places = useCities().map(({place}) => place);
  const chooseCity = useCallback(() => (city ? navigation.navigate('WidgetCity') : navigation.navigate('Cities', {purpose: 'widgetCity'})), [city, navigation]);
  return (
    <ListRow
      icon="location-outline"
      title={intl.formatMessage(SETTINGS_TITLES.WidgetCity)}
      value={city ? formatDistinctPlaceName(intl, city.place, places) : undefined}
      onPress={chooseCity}
    />
  );
}
