import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {AlertBanner} from '@veduta/app/components/alerts/AlertBanner';
import {AlertDetails} from '@veduta/app/components/alerts/AlertDetails';
import {QueryFallback, ScrollContent, StatusMessage} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {WeatherAttribution} from '@veduta/app/components/weather/WeatherAttribution';
import {useCity} from '@veduta/app/hooks/useCities';
import {useWeather} from '@veduta/app/hooks/useWeather';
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

function ActiveAlerts({city, alertId}: {city: City; alertId?: string}): ReactElement {
  const intl = useIntl();
  const {forecast, status, error, isFetching, refresh} = useWeather(city);
  const alerts = forecast?.alerts.filter(alert => alertId === undefined || alert.id === alertId) ?? [];

  if (!forecast || alerts.length === 0) {
    return status === 'current' ? <AlertEndedMessage /> : <QueryFallback query={{error, isFetching, refetch: refresh}} />;
  }
  return (
    <ScrollContent>
      {alertId === undefined ? alerts.map(alert => <AlertBanner key={alert.id} cityId={city.id} alert={alert} />) : <AlertDetails alert={alerts[0]} cityName={city.place.name} />}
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
