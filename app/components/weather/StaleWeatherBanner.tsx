import {type ReactElement, useCallback} from 'react';
import {type IntlShape, useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';

import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {BodyText} from '@veduta/app/components/text';
import {SHEET_ROW_HEIGHT} from '@veduta/app/components/weather/sheetLayout';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import type {CityWeather} from '@veduta/app/hooks/useWeather';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {GUTTER, MIN_TARGET_SIZE, useTheme} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {OffsetTime} from '@veduta/domain/time';

export function isRefreshFailing({status}: CityWeather): boolean {
  return status === 'offline' || status === 'failed';
}

function formatFailureCause(intl: IntlShape, status: CityWeather['status']): string {
  return status === 'offline'
    ? intl.formatMessage({defaultMessage: 'Offline', description: 'The phone has no connection; precedes “Updated 14:05”'})
    : intl.formatMessage({defaultMessage: 'Can’t refresh', description: 'The weather failed to load; precedes “Updated 14:05”'});
}

/** Announces the banner's text. The screen calls it, because a short screen mounts the banner twice. */
export function useStaleWeatherAnnouncement(weather: CityWeather, fetchedAt: OffsetTime, isEnabled: boolean): void {
  const intl = useIntl();
  const updateText = intl.formatMessage(WEATHER_MESSAGES.updated, {time: useFormatter().formatRecentTime(fetchedAt)});
  useAnnouncement(isEnabled && isRefreshFailing(weather) ? `${formatFailureCause(intl, weather.status)}. ${updateText}` : null);
}

interface StaleWeatherBannerProps {
  weather: CityWeather;
  fetchedAt: OffsetTime;
}

export function StaleWeatherBanner({weather: {status, isFetching, refresh}, fetchedAt}: StaleWeatherBannerProps): ReactElement {
  const intl = useIntl();
  const {colors} = useTheme();
  const {formatRecentTime} = useFormatter();
  const retryRefresh = useCallback(() => void refresh(), [refresh]);
  const retryLabel = intl.formatMessage(COMMON_MESSAGES.retry);

  return (
    <Row background="brand" gap={12} minHeight={SHEET_ROW_HEIGHT} paddingX={GUTTER}>
      <Icon name="cloud-offline-outline" color="onBrand" />
      <BodyText color="onBrand" flex={1}>
        <BodyText color="onBrand" weight="bold">
          {formatFailureCause(intl, status)}
        </BodyText>
        {` · ${intl.formatMessage(WEATHER_MESSAGES.updated, {time: formatRecentTime(fetchedAt)})}`}
      </BodyText>
      <Touchable label={retryLabel} aria-busy={isFetching} onPress={retryRefresh}>
        <Box minHeight={MIN_TARGET_SIZE} align="flex-end" justify="center" style={{minWidth: MIN_TARGET_SIZE}}>
          {isFetching ? (
            <ActivityIndicator color={colors.onBrand} aria-hidden />
          ) : (
            <BodyText color="onBrand" weight="black">
              {retryLabel}
            </BodyText>
          )}
        </Box>
      </Touchable>
    </Row>
  );
}
