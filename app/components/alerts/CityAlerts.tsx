import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {formatPlaceName} from '@veduta/app/cities/placeNames';
import {AlertBanner} from '@veduta/app/components/alerts/AlertBanner';
import {AlertDetails} from '@veduta/app/components/alerts/AlertDetails';
import {QueryFallback, ScrollContent, StatusMessage, TextButton} from '@veduta/app/components/content';
import {Box, Icon, Row} from '@veduta/app/components/core';
import {BodyText, SmallText} from '@veduta/app/components/text';
import {hasAlertCheckFailed} from '@veduta/app/components/weather/StatusBanners';
import {WeatherAttribution} from '@veduta/app/components/weather/WeatherAttribution';
import {useCity} from '@veduta/app/hooks/useCities';
import {type CityWeather, useWeather} from '@veduta/app/hooks/useWeather';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {GUTTER} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';

function AlertEndedMessage(): ReactElement {
  const intl = useIntl();
  return (
    <StatusMessage
      icon="time-outline"
      title={intl.formatMessage({defaultMessage: 'This alert is no longer listed', description: 'Title shown when an opened weather alert is gone'})}
      message={intl.formatMessage({
        defaultMessage: 'It may have ended or been replaced. Go back to Weather for the latest.',
        description: 'Message shown when an opened weather alert is gone',
      })}
    />
  );
}

function FailureNotice({message, weather: {isFetching, refresh}}: {message: string; weather: CityWeather}): ReactElement {
  const intl = useIntl();
  const retryRefresh = useCallback(() => void refresh(), [refresh]);
  return (
    <Row gap={12} paddingX={GUTTER} paddingY={8} background="warningBackground">
      <Icon name="cloud-offline-outline" color="warning" />
      <BodyText flex={1}>{message}</BodyText>
      <TextButton label={intl.formatMessage(isFetching ? WEATHER_MESSAGES.checking : COMMON_MESSAGES.retry)} onPress={retryRefresh} />
    </Row>
  );
}

function ActiveAlerts({city, alertId}: {city: City; alertId?: string}): ReactElement {
  const intl = useIntl();
  const weather = useWeather(city);
  const {forecast, status, error, isFetching, refresh} = weather;
  const alerts = forecast?.alerts.filter(alert => alertId === undefined || alert.id === alertId) ?? [];
  if (!forecast || (alerts.length === 0 && status !== 'current')) return <QueryFallback query={{error, isFetching, refetch: refresh}} />;

  const checkNotice = hasAlertCheckFailed(forecast, weather) ? <FailureNotice message={intl.formatMessage(WEATHER_MESSAGES.couldNotCheckAlerts)} weather={weather} /> : null;
  // Only a successful check shows that an alert is gone.
  if (alerts.length === 0) return checkNotice ?? <AlertEndedMessage />;

  const missingTextMessage = intl.formatMessage({defaultMessage: 'The text of this alert didn’t load', description: 'Replaces the agency’s text of a weather alert'});
  return (
    <ScrollContent>
      {alertId === undefined ? (
        <>
          {checkNotice}
          {alerts.map(alert => (
            <AlertBanner key={alert.id} city={city} alert={alert} />
          ))}
        </>
      ) : (
        <AlertDetails alert={alerts[0]} cityName={formatPlaceName(intl, city.place)}>
          {checkNotice}
          {alerts[0].hasDescriptionFailed && <FailureNotice message={missingTextMessage} weather={weather} />}
        </AlertDetails>
      )}
      <Box padding={GUTTER} paddingTop={8}>
        <SmallText color="textSecondary" align="center">
          {intl.formatMessage(WEATHER_MESSAGES.cityTime, {city: city.place.name})}
        </SmallText>
        <WeatherAttribution attribution={forecast.attribution} />
      </Box>
    </ScrollContent>
  );
}

interface CityAlertsProps {
  cityId: string;
  /** Shows this alert in full. Without it, all of the city's alerts are listed. */
  alertId?: string;
}

export function CityAlerts({cityId, alertId}: CityAlertsProps): ReactElement {
  // A notification can outlive its city.
  const city = useCity(cityId);
  return city ? <ActiveAlerts city={city} alertId={alertId} /> : <AlertEndedMessage />;
}
