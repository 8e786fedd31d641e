import {type ReactElement, useCallback, useEffect, useMemo} from 'react';

import type {City} from '@veduta/app/cities/city';
import {Screen, SheetHeader} from '@veduta/app/components/content';
import {Separator} from '@veduta/app/components/core';
import {DayDetails} from '@veduta/app/components/day/DayDetails';
import {DayPicker} from '@veduta/app/components/day/DayPicker';
import {MissingDaysSection} from '@veduta/app/components/weather/DailySection';
import {isRefreshFailing, StaleWeatherBanner} from '@veduta/app/components/weather/StaleWeatherBanner';
import {useCity} from '@veduta/app/hooks/useCities';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useWeather} from '@veduta/app/hooks/useWeather';
import type {RootScreenProps} from '@veduta/app/routes';
import {capitalizeText} from '@veduta/app/utils/capitalizeText';
import {getLocalDate, type LocalDate} from '@veduta/domain/time';
import {listDays} from '@veduta/domain/weather/hours';

function CityDay({city, navigation, route: {params}}: RootScreenProps<'Day'> & {city: City}): ReactElement {
  const {formatDate} = useFormatter();
  const weather = useWeather(city);
  const {forecast} = weather;
  const selectDate = useCallback((date: LocalDate) => navigation.setParams({date}), [navigation]);

  const days = useMemo(() => (forecast ? listDays(forecast) : []), [forecast]);
  // The selected day leaves the forecast at its midnight.
  const day = days.find(({time}) => getLocalDate(time) === params.date) ?? days.at(0);

  return (
    <Screen background="surface">
      <SheetHeader title={capitalizeText(formatDate(day?.time ?? params.date, 'longWeekdayDayMonth'))} />
      {forecast && day ? (
        <>
          <DayPicker days={days} selectedDay={day} onSelect={selectDate} />
          {isRefreshFailing(weather) ? <StaleWeatherBanner weather={weather} fetchedAt={forecast.fetchedAt} /> : <Separator />}
          <DayDetails forecast={forecast} day={day} initialTime={params.time} initialMetric={params.metric} />
        </>
      ) : (
        <MissingDaysSection />
      )}
    </Screen>
  );
}

export function DayScreen({navigation, route}: RootScreenProps<'Day'>): ReactElement | null {
  const city = useCity(route.params.cityId);
  // The current-location city disappears when its permission is revoked.
  useEffect(() => {
    if (!city) navigation.goBack();
  }, [city, navigation]);
  return city && <CityDay city={city} navigation={navigation} route={route} />;
}
