import type {ReactElement} from 'react';

import type {City} from '@veduta/app/cities/city';
import {AlertBanner} from '@veduta/app/components/alerts/AlertBanner';
import {LostLocationBanner} from '@veduta/app/components/weather/LostLocationBanner';
import {isRefreshFailing, StaleWeatherBanner} from '@veduta/app/components/weather/StaleWeatherBanner';
import type {CityWeather} from '@veduta/app/hooks/useWeather';
import type {Forecast} from '@veduta/domain/weather/forecast';

interface StatusBannersProps {
  city: City;
  forecast: Forecast;
  weather: CityWeather;
}

export function hasStatusBanner(city: City, forecast: Forecast, weather: CityWeather): boolean {
  return forecast.alerts.length > 0 || isRefreshFailing(weather) || city.fixLimitation === 'lost';
}

/** True if the stored alerts may be out of date, and no refresh is about to replace them. */
export function hasAlertCheckFailed({alertsStatus}: Forecast, weather: CityWeather): boolean {
  return isRefreshFailing(weather) || (alertsStatus === 'failed' && weather.status !== 'refreshing');
}

/** The most urgent alert, then the update time of weather that cannot be refreshed, or else a failure to locate the user. */
export function StatusBanners({city, forecast, weather}: StatusBannersProps): ReactElement {
  const {alerts, fetchedAt} = forecast;
  return (
    <>
      {alerts.length > 0 && <AlertBanner city={city} alert={alerts[0]} otherAlertCount={alerts.length - 1} hasCheckFailed={hasAlertCheckFailed(forecast, weather)} />}
      {isRefreshFailing(weather) && <StaleWeatherBanner weather={weather} fetchedAt={fetchedAt} />}
      {!isRefreshFailing(weather) && city.fixLimitation === 'lost' && <LostLocationBanner city={city} />}
    </>
  );
}
