import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {ListSection} from '@veduta/app/components/content';
import {TilesSection} from '@veduta/app/components/tiles/TilesSection';
import {DailySection} from '@veduta/app/components/weather/DailySection';
import {DatasetStatusRow} from '@veduta/app/components/weather/DatasetStatusRow';
import {HourlySection} from '@veduta/app/components/weather/HourlySection';
import {SunSection} from '@veduta/app/components/weather/SunSection';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {Forecast} from '@veduta/domain/weather/forecast';

/** Most of the screen's views. Memoized, so that a change of layout or fetch status does not render them again. */
export const ForecastSections = memo(function ForecastSections({city, forecast}: {city: City; forecast: Forecast}): ReactElement {
  const intl = useIntl();
  return (
    <>
      <HourlySection cityId={city.id} forecast={forecast} />
      {forecast.daily.length > 0 ? (
        <DailySection cityId={city.id} forecast={forecast} />
      ) : (
        <ListSection>
          <DatasetStatusRow
            icon="calendar-outline"
            title={intl.formatMessage({defaultMessage: 'Forecast', description: 'Name of the daily forecast'})}
            status={intl.formatMessage(WEATHER_MESSAGES.couldNotCheck)}
          />
        </ListSection>
      )}
      {forecast.today && <SunSection forecast={forecast} />}
      <TilesSection city={city} forecast={forecast} />
    </>
  );
});
