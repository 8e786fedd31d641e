import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useEffect} from 'react';
import {useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {Button, QueryFallback, Screen, StatusMessage} from '@veduta/app/components/content';
import {Pager, PageSwipeArea} from '@veduta/app/components/content/Pager';
import {Box} from '@veduta/app/components/core';
import {CityDots} from '@veduta/app/components/weather/CityDots';
import {ForecastView, type ForecastViewProps} from '@veduta/app/components/weather/ForecastView';
import {NotificationOffer} from '@veduta/app/components/weather/NotificationOffer';
import {PageScreen} from '@veduta/app/components/weather/PageScreen';
import {hasStatusBanner} from '@veduta/app/components/weather/StatusBanners';
import {WeatherHeader} from '@veduta/app/components/weather/WeatherHeader';
import {useCities, useSelectedCity} from '@veduta/app/hooks/useCities';
import {useCityActions} from '@veduta/app/hooks/useCityActions';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useNotificationOffer} from '@veduta/app/hooks/useNotificationOffer';
import {useStoredWeather, useWeather} from '@veduta/app/hooks/useWeather';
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

function CityPage(props: Omit<ForecastViewProps, 'forecast' | 'weather'>): ReactElement {
  const {city, isActive} = props;
  const weather = useWeather(city, {isRefreshEnabled: isActive});
  const {forecast, error, isFetching, refresh} = weather;
  if (forecast) return <ForecastView {...props} forecast={forecast} weather={weather} />;

  return (
    <PageScreen isActive={isActive} background="surface">
      <PageSwipeArea>
        <Box height={props.size.height}>
          <WeatherHeader city={city}>
            <CityDots cityId={city.id} />
          </WeatherHeader>
          {isActive && <QueryFallback query={{error, isFetching, refetch: refresh}} />}
        </Box>
      </PageSwipeArea>
    </PageScreen>
  );
}

function CityPages({selectedCity, size}: {selectedCity: City; size: Size}): ReactElement {
  const cities = useCities();
  const {selectCity} = useCityActions();
  // The offer is made only once, so it belongs to no page: it outlives a change of city and a later banner.
  const weather = useStoredWeather(selectedCity);
  const {isOpen: isOfferOpen, close: closeOffer} = useNotificationOffer(weather.forecast !== null && !hasStatusBanner(selectedCity, weather.forecast, weather));
  const renderPage = useCallback(
    (city: City, isActive: boolean) => <CityPage city={city} size={size} isActive={isActive} offer={isOfferOpen && <NotificationOffer onClose={closeOffer} />} />,
    [closeOffer, isOfferOpen, size],
  );
  return <Pager items={cities} selectedIndex={cities.indexOf(selectedCity)} width={size.width} onSelectItem={selectCity} renderPage={renderPage} />;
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
    <Box testID="weatherScreen" flex={1} onLayout={handleLayout} style={{opacity: size.width > 0 ? 1 : 0}}>
      {city ? <CityPages selectedCity={city} size={size} /> : <NoCityView />}
    </Box>
  );
}
