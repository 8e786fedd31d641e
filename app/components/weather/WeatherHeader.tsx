import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useCallback} from 'react';
import {useIntl} from 'react-intl';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {type City, hasUserPosition} from '@veduta/app/cities/city';
import {formatPlaceName} from '@veduta/app/cities/placeNames';
import {Chip} from '@veduta/app/components/content';
import {usePageState} from '@veduta/app/components/content/Pager';
import {Box, Row} from '@veduta/app/components/core';
import {BalanceChip} from '@veduta/app/components/credits/BalanceChip';
import {MaxFontScaleContext} from '@veduta/app/components/text';
import {GUTTER, MAX_FONT_SCALES, type OverlayColor} from '@veduta/app/theme';

/** Excludes the top inset. */
export const WEATHER_HEADER_HEIGHT = 52;
const MIN_TITLE_WIDTH = 48;

interface CityHeaderProps {
  city: City;
  overlay?: OverlayColor;
  /** Shown between the two chips. */
  children?: ReactNode;
}

/** The city chip and the balance chip. */
export function CityHeader({city, overlay, children}: CityHeaderProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const openCities = useCallback(() => navigation.navigate('Cities'), [navigation]);
  const cityName = formatPlaceName(intl, city.place);

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
      <Row gap={8} height={insets.top + WEATHER_HEADER_HEIGHT} paddingTop={insets.top} paddingBottom={4} paddingX={GUTTER}>
        <Chip
          label={cityName}
          accessibilityLabel={intl.formatMessage(
            {defaultMessage: '{city}, change city', description: 'Screen reader label of the button that opens the city picker'},
            {city: cityName},
          )}
          icon={hasUserPosition(city) ? 'navigate-outline' : undefined}
          trailingIcon="chevron-down"
          overlay={overlay}
          onPress={openCities}
        />
        <Box flex={1} style={{minWidth: MIN_TITLE_WIDTH}}>
          {children}
        </Box>
        <Box>
          <BalanceChip overlay={overlay} />
        </Box>
      </Row>
    </MaxFontScaleContext>
  );
}

/** The header of a page of the pager. It stays in place while its page slides, so the page's edge wipes from one city's header to the next. */
export function WeatherHeader(props: CityHeaderProps): ReactElement {
  const {index, width, position} = usePageState();
  const stationaryStyle = useAnimatedStyle(() => ({transform: [{translateX: (position.get() - index) * width}]}));
  return (
    <Animated.View style={stationaryStyle}>
      <CityHeader {...props} />
    </Animated.View>
  );
}
