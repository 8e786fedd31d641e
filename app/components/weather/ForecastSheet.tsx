import type {ReactElement} from 'react';
import {type IntlShape, useIntl} from 'react-intl';
import Animated, {clamp, type SharedValue, useAnimatedStyle} from 'react-native-reanimated';

import type {City} from '@veduta/app/cities/city';
import {ListSection} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {DatasetStatusRow} from '@veduta/app/components/weather/DatasetStatusRow';
import {ForecastFooter} from '@veduta/app/components/weather/ForecastFooter';
import {ForecastSections} from '@veduta/app/components/weather/ForecastSections';
import {NextHourSection} from '@veduta/app/components/weather/NextHourSection';
import {NotificationOffer} from '@veduta/app/components/weather/NotificationOffer';
import {hasStatusBanner, StatusBanners} from '@veduta/app/components/weather/StatusBanners';
import {UpcomingHours} from '@veduta/app/components/weather/UpcomingHours';
import {useNotificationOffer} from '@veduta/app/hooks/useNotificationOffer';
import type {CityWeather} from '@veduta/app/hooks/useWeather';
import {RADII, SECTION_GAP} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {Forecast} from '@veduta/domain/weather/forecast';

/** iOS builds a new mask layer whenever unequal radii change. So all four corners are rounded, and the lower two lie in empty padding. */
const CAP_STYLE = {overflow: 'hidden', paddingBottom: RADII.sheet, marginBottom: -RADII.sheet} as const;

function formatAlertsStatus(intl: IntlShape, {alertsStatus}: Forecast, {status}: CityWeather): string {
  if (alertsStatus === 'unsupported') return intl.formatMessage(WEATHER_MESSAGES.notAvailable);
  if (status === 'refreshing') return intl.formatMessage(WEATHER_MESSAGES.checking);
  if (status !== 'current' || alertsStatus === 'failed') return intl.formatMessage(WEATHER_MESSAGES.couldNotCheck);
  return intl.formatMessage({defaultMessage: 'None right now', description: 'There are no weather alerts'});
}

interface ForecastSheetProps {
  city: City;
  forecast: Forecast;
  weather: CityWeather;
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the sheet meets the header. */
  expandedOffset: number;
  minHeight: number;
  onExpand: () => void;
}

export function ForecastSheet({city, forecast, weather, scrollOffset, expandedOffset, minHeight, onExpand}: ForecastSheetProps): ReactElement {
  const intl = useIntl();
  const notificationOffer = useNotificationOffer(!hasStatusBanner(forecast, weather));
  const cornerStyle = useAnimatedStyle(() => ({borderRadius: clamp(expandedOffset - scrollOffset.get(), 0, RADII.sheet)}));

  return (
    <Box minHeight={minHeight}>
      <Animated.View style={[CAP_STYLE, cornerStyle]}>
        <StatusBanners cityId={city.id} forecast={forecast} weather={weather} />
        <Box background="surface">
          {!hasStatusBanner(forecast, weather) && notificationOffer.isOpen && <NotificationOffer onClose={notificationOffer.close} />}
          {!hasStatusBanner(forecast, weather) && forecast.hourly.length > 1 && <UpcomingHours hourly={forecast.hourly} />}
          <NextHourSection forecast={forecast} isRefreshing={weather.status === 'refreshing'} scrollOffset={scrollOffset} onExpand={onExpand} />
        </Box>
      </Animated.View>
      <Box background="page" gap={SECTION_GAP} paddingTop={SECTION_GAP} style={{flexGrow: 1}}>
        <ForecastSections forecast={forecast} />
        {forecast.alerts.length === 0 && (
          <ListSection>
            <DatasetStatusRow
              icon="warning-outline"
              title={intl.formatMessage({defaultMessage: 'Alerts', description: 'Name of the official weather alerts'})}
              status={formatAlertsStatus(intl, forecast, weather)}
            />
          </ListSection>
        )}
        <ForecastFooter cityName={city.place.name} forecast={forecast} weather={weather} />
      </Box>
    </Box>
  );
}
