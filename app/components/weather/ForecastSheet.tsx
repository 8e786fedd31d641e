import {type ReactElement, type ReactNode, useDeferredValue, useState} from 'react';
import {type IntlShape, useIntl} from 'react-intl';
import type {LayoutChangeEvent} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import type {City} from '@veduta/app/cities/city';
import {ListSection} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {DatasetStatusRow} from '@veduta/app/components/weather/DatasetStatusRow';
import {ForecastFooter} from '@veduta/app/components/weather/ForecastFooter';
import {ForecastSections} from '@veduta/app/components/weather/ForecastSections';
import {NextHourSection} from '@veduta/app/components/weather/NextHourSection';
import {hasAlertCheckFailed, hasStatusBanner, StatusBanners} from '@veduta/app/components/weather/StatusBanners';
import {SummaryReveal} from '@veduta/app/components/weather/SummaryReveal';
import type {CityWeather} from '@veduta/app/hooks/useWeather';
import {RADII, SECTION_GAP} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {Forecast} from '@veduta/domain/weather/forecast';

/** iOS clips to unequal radii with a mask layer. So all four corners are rounded, and the lower two lie in empty padding. */
export const ROUNDED_TOP_STYLE = {overflow: 'hidden', borderRadius: RADII.sheet, paddingBottom: RADII.sheet, marginBottom: -RADII.sheet} as const;

function formatAlertsStatus(intl: IntlShape, forecast: Forecast, weather: CityWeather): string {
  if (forecast.alertsStatus === 'unsupported') return intl.formatMessage(WEATHER_MESSAGES.notAvailable);
  if (weather.status === 'refreshing') return intl.formatMessage(WEATHER_MESSAGES.checking);
  if (hasAlertCheckFailed(forecast, weather)) return intl.formatMessage(WEATHER_MESSAGES.couldNotCheck);
  return intl.formatMessage({defaultMessage: 'None right now', description: 'There are no weather alerts'});
}

interface ForecastSheetProps {
  city: City;
  forecast: Forecast;
  weather: CityWeather;
  isActive: boolean;
  /** Shown under the status banners. */
  offer: ReactNode;
  scrollOffset: SharedValue<number>;
  minHeight: number;
  onExpand: () => void;
  onBannerLayout: (event: LayoutChangeEvent) => void;
}

export function ForecastSheet({city, forecast, weather, isActive, offer, scrollOffset, minHeight, onExpand, onBannerLayout}: ForecastSheetProps): ReactElement {
  const intl = useIntl();
  // A neighboring page shows only its first rows during a swipe, so the rest mounts when it is first selected.
  const [hasBeenActive, setHasBeenActive] = useState(isActive);
  if (isActive && !hasBeenActive) setHasBeenActive(true);
  // The sections lie below the fold and hold most of the screen's views, so they mount after its first frame.
  const showsSections = useDeferredValue(hasBeenActive, false);

  return (
    <Box minHeight={minHeight + RADII.sheet} background="page" style={ROUNDED_TOP_STYLE}>
      <Box onLayout={onBannerLayout}>
        <StatusBanners city={city} forecast={forecast} weather={weather} />
      </Box>
      {offer}
      <SummaryReveal forecast={forecast} scrollOffset={scrollOffset} showsHours={!offer && !hasStatusBanner(city, forecast, weather)}>
        <Box background="page" gap={SECTION_GAP}>
          <NextHourSection forecast={forecast} isRefreshing={weather.status === 'refreshing'} scrollOffset={scrollOffset} onExpand={onExpand} />
          {showsSections && (
            <>
              <ForecastSections city={city} forecast={forecast} />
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
            </>
          )}
        </Box>
      </SummaryReveal>
    </Box>
  );
}
