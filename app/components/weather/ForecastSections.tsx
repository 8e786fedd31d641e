import {memo, type ReactElement} from 'react';

import type {City} from '@veduta/app/cities/city';
import {TilesSection} from '@veduta/app/components/tiles/TilesSection';
import {DailySection, MissingDaysSection} from '@veduta/app/components/weather/DailySection';
import {HourlySection} from '@veduta/app/components/weather/HourlySection';
import {SunSection} from '@veduta/app/components/weather/SunSection';
import type {Forecast} from '@veduta/domain/weather/forecast';

/** Most of the screen's views. Memoized, so that a change of layout or fetch status does not render them again. */
export const ForecastSections = memo(function ForecastSections({city, forecast}: {city: City; forecast: Forecast}): ReactElement {
  return (
    <>
      <HourlySection cityId={city.id} forecast={forecast} />
      {forecast.daily.length > 0 ? <DailySection cityId={city.id} forecast={forecast} /> : <MissingDaysSection />}
      {forecast.today && <SunSection forecast={forecast} />}
      <TilesSection city={city} forecast={forecast} />
    </>
  );
});
