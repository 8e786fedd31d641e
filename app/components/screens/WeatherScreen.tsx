import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useEffect} from 'react';
import {useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {Button, QueryFallback, Screen, StatusMessage} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {ForecastView} from '@veduta/app/components/weather/ForecastView';
import {WeatherHeader} from '@veduta/app/components/weather/WeatherHeader';
import {useSelectedCity} from '@veduta/app/hooks/useCities';
import {useCityActions} from '@veduta/app/hooks/useCityActions';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useWeather} from '@veduta/app/hooks/useWeather';
import type {TabScreenProps} from '@veduta/app/routes';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {Size} from '@veduta/domain/framing';

function NoCityView(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const openCities = useCallback(() => navigation.navigate('Cities'), [navigation]);
  return (
    <Screen>
      <StatusMessage
        icon="location-outline"
        title={intl.formatMessage({defaultMessage: 'Choose a city', description: 'Title shown on Weather when the user has no city'})}
        message={intl.formatMessage({defaultMessage: 'Its weather and its latest scene will show here.', description: 'Message shown on Weather when the user has no city'})}>
        <Button label={intl.formatMessage(WEATHER_MESSAGES.searchForCity)} icon="search-outline" onPress={openCities} />
      </StatusMessage>
    </Screen>
  );
}

function CityView({city, size}: {city: City; size: Size}): ReactElement {
  const weather = useWeather(city);
  const {forecast, error, isFetching, refresh} = weather;
  if (forecast) return <ForecastView city={city} forecast={forecast} weather={weather} size={size} />;

  return (
    <Screen background="surface">
      <WeatherHeader city={city} />
      <QueryFallback query={{error, isFetching, refetch: refresh}} />
    </Screen>
  );
}

export function WeatherScreen({navigation, route}: TabScreenProps<'Weather'>): ReactElement {
  const {selectCity} = useCityActions();
  const city = useSelectedCity();
  const [size, handleLayout] = useLayoutSize();

  // A widget or a notification links to a city. Clearing the parameter lets the same link work again.
  const linkedCityId = route.params?.cityId;
  useEffect(() => {
    if (linkedCityId === undefined) return;
    selectCity(linkedCityId);
    navigation.setParams({cityId: undefined});
  }, [linkedCityId, navigation, selectCity]);

  return (
    // The sheet's position depends on the size, so the first, unmeasured frame is not shown.
    <Box flex={1} onLayout={handleLayout} style={{opacity: size.width > 0 ? 1 : 0}}>
      {city ? <CityView key={city.id} city={city} size={size} /> : <NoCityView />}
    </Box>
  );
}
