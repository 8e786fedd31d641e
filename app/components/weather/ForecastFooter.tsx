import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {WeatherAttribution} from '@veduta/app/components/weather/WeatherAttribution';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import type {CityWeather} from '@veduta/app/hooks/useWeather';
import {GUTTER, ICON_SIZES, MIN_TARGET_SIZE} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {Forecast} from '@veduta/domain/weather/forecast';

interface ForecastFooterProps {
  cityName: string;
  forecast: Forecast;
  weather: CityWeather;
}

/** The update time is also a button, for users who cannot perform the pull-to-refresh gesture. */
export function ForecastFooter({cityName, forecast, weather: {isFetching, refresh}}: ForecastFooterProps): ReactElement {
  const intl = useIntl();
  const {formatRecentTime} = useFormatter();
  const startRefresh = useCallback(() => void refresh(), [refresh]);
  const updateTime = isFetching ? intl.formatMessage(WEATHER_MESSAGES.checking) : intl.formatMessage(WEATHER_MESSAGES.updated, {time: formatRecentTime(forecast.fetchedAt)});
  const status = `${updateTime} · ${intl.formatMessage(WEATHER_MESSAGES.cityTime, {city: cityName})}`;

  return (
    <Box paddingX={GUTTER} paddingBottom={8}>
      <WeatherAttribution attribution={forecast.attribution} />
      <Touchable
        label={intl.formatMessage({defaultMessage: '{status}. Refresh', description: 'Screen reader label of the weather’s update time'}, {status})}
        onPress={startRefresh}>
        <Row gap={6} justify="center" minHeight={MIN_TARGET_SIZE} paddingBottom={16}>
          <SmallText color="textSecondary" align="center" style={{flexShrink: 1}}>
            {status}
          </SmallText>
          <Icon name="refresh-outline" color="accent" size={ICON_SIZES.chip} />
        </Row>
      </Touchable>
    </Box>
  );
}
