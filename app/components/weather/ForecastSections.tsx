import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {ListSection} from '@veduta/app/components/content';
import {DailySection} from '@veduta/app/components/weather/DailySection';
import {DatasetStatusRow} from '@veduta/app/components/weather/DatasetStatusRow';
import {GaugesSection} from '@veduta/app/components/weather/GaugesSection';
import {HourlySection} from '@veduta/app/components/weather/HourlySection';
import {SunSection} from '@veduta/app/components/weather/SunSection';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {Forecast} from '@veduta/domain/weather/forecast';

/** Most of the screen's views. Memoized, so that a change of layout or fetch status does not render them again. */
export const ForecastSections = memo(function ForecastSections({forecast}: {forecast: Forecast}): ReactElement {
  const intl = useIntl();
  return (
    <>
      {forecast.hourly.length > 0 && <HourlySection forecast={forecast} />}
      {forecast.today ? (
        <>
          <DailySection forecast={forecast} />
          <SunSection forecast={forecast} />
        </>
      ) : (
        <ListSection>
          <DatasetStatusRow
            icon="calendar-outline"
            title={intl.formatMessage({defaultMessage: 'Forecast', description: 'Name of the daily forecast'})}
            status={intl.formatMessage(WEATHER_MESSAGES.couldNotCheck)}
          />
        </ListSection>
      )}
      {forecast.conditionsSource !== 'outdated' && <GaugesSection conditions={forecast} />}
    </>
  );
});
