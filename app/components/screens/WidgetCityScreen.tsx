import {LinearGradient} from 'expo-linear-gradient';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {getLocationMessage} from '@veduta/app/cities/messages';
import {formatPlaceArea, formatPlaceName} from '@veduta/app/cities/placeNames';
import {Footnote, ListChoice, ListRow, ListSection, Screen, ScreenHeader, ScrollContent} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {PREVIEW_SIZES, WidgetPreview} from '@veduta/app/components/widgets/WidgetPreview';
import {useCities} from '@veduta/app/hooks/useCities';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useWidgetCity, useWidgetContent} from '@veduta/app/hooks/useWidget';
import type {RootScreenProps} from '@veduta/app/routes';
import {GRADIENTS} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';

export function WidgetCityScreen({navigation}: RootScreenProps<'WidgetCity'>): ReactElement {
  const intl = useIntl();
  const cities = useCities();
  const widgetCity = useWidgetCity();
  const content = useWidgetContent();
  const [, setWidgetCityId] = usePreference('widgetCityId');
  const [{width}, handleLayout] = useLayoutSize();
  const openCities = useCallback(() => navigation.navigate('Cities', {purpose: 'widgetCity'}), [navigation]);

  const title = intl.formatMessage(SETTINGS_TITLES.WidgetCity);
  const options = cities.map(city =>
    city.isCurrentLocation
      ? ({value: city.id, label: intl.formatMessage(getLocationMessage(city)), subtitle: formatPlaceName(intl, city.place), icon: 'navigate-outline'} as const)
      : ({value: city.id, label: formatPlaceName(intl, city.place), subtitle: formatPlaceArea(city.place), icon: 'location-outline'} as const),
  );

  return (
    <Screen>
      <ScreenHeader title={title} exit="back" />
      <ScrollContent>
        <Box>
          <LinearGradient colors={GRADIENTS.wallpaper} style={{paddingHorizontal: 8, paddingVertical: 24}}>
            <Box height={PREVIEW_SIZES.medium.height} align="center" onLayout={handleLayout}>
              {content && width > 0 && <WidgetPreview content={content} size="medium" maxWidth={width} />}
            </Box>
          </LinearGradient>
          <ListChoice label={title} options={options} selectedValue={widgetCity?.id ?? null} onSelect={setWidgetCityId} />
        </Box>
        <ListSection>
          <ListRow icon="search-outline" tone="accent" title={intl.formatMessage(WEATHER_MESSAGES.searchForCity)} onPress={openCities} />
        </ListSection>
        <Footnote>{intl.formatMessage({defaultMessage: 'The morning reminder uses this city too.', description: 'Under the list of widget cities'})}</Footnote>
      </ScrollContent>
    </Screen>
  );
}
