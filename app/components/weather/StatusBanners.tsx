import type {ReactElement} from 'react';

import {AlertBanner} from '@veduta/app/components/alerts/AlertBanner';
import {isRefreshFailing, StaleWeatherBanner} from '@veduta/app/components/weather/StaleWeatherBanner';
import type {CityWeather} from '@veduta/app/hooks/useWeather';
import type {Forecast} from '@veduta/domain/weather/forecast';

interface StatusBannersProps {
  cityId: string;
  forecast: Forecast;
  weather: CityWeather;
}

export function hasStatusBanner(forecast: Forecast, weather: CityWeather): boolean {
  return forecast.alerts.length > 0 || isRefreshFailing(weather);
}

/** The most severe alert, then the update time of weather that cannot be refreshed. */
export function StatusBanners({cityId, forecast: {alerts, fetchedAt}, weather}: StatusBannersProps): ReactElement {
  return (
    <>
      {alerts.length > 0 && <AlertBanner cityId={cityId} alert={alerts[0]} otherAlertCount={alerts.length - 1} />}
      {isRefreshFailing(weather) && <StaleWeatherBanner weather={weather} fetchedAt={fetchedAt} />}
    </>
  );
}
