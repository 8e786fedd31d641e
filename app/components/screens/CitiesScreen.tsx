import {type ReactElement, useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import type {ScrollView} from 'react-native';
import {useAnimatedRef} from 'react-native-reanimated';

import {CurrentLocationSection} from '@veduta/app/components/cities/CurrentLocationSection';
import {SavedCityList} from '@veduta/app/components/cities/SavedCityList';
import {SearchField} from '@veduta/app/components/cities/SearchField';
import {SearchResults} from '@veduta/app/components/cities/SearchResults';
import {SuggestedCities} from '@veduta/app/components/cities/SuggestedCities';
import {FormContent, Screen, Section, SheetHeader} from '@veduta/app/components/content';
import {useCities} from '@veduta/app/hooks/useCities';
import {useCityActions} from '@veduta/app/hooks/useCityActions';
import {useDisclosure} from '@veduta/app/hooks/useDisclosure';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useShowCity} from '@veduta/app/hooks/useShowCity';
import type {RootScreenProps} from '@veduta/app/routes';
import {getBodyFontScale} from '@veduta/app/theme';
import type {Place} from '@veduta/domain/place';

/** At the default text size. */
const MIN_REGULAR_ROW_WIDTH = 350;

export function CitiesScreen({navigation, route}: RootScreenProps<'Cities'>): ReactElement {
  const intl = useIntl();
  const {addCity} = useCityActions();
  const showCity = useShowCity();
  const [, setWidgetCityId] = usePreference('widgetCityId');
  const hasNoCity = useCities().length === 0;
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const [{width}, handleLayout] = useLayoutSize();
  const {isOpen: hasStartedSearch, open: startSearch} = useDisclosure();
  const [text, setText] = useState('');
  const searchText = text.trim();
  const isCompact = width > 0 && width < MIN_REGULAR_ROW_WIDTH * getBodyFontScale();
  const isForWidget = route.params?.purpose === 'widgetCity';

  const chooseCity = useCallback(
    (cityId: string) => {
      if (!isForWidget) return showCity(cityId);
      setWidgetCityId(cityId);
      navigation.goBack();
    },
    [isForWidget, navigation, setWidgetCityId, showCity],
  );
  const addPlace = useCallback(
    (place: Place) => {
      if (addCity(place)) chooseCity(place.id);
    },
    [addCity, chooseCity],
  );

  return (
    <Screen>
      <SheetHeader title={intl.formatMessage({defaultMessage: 'Cities', description: 'Title of the city picker'})} />
      <Section paddingTop={0} paddingBottom={8} onLayout={handleLayout}>
        <SearchField text={text} onChangeText={setText} onFocus={startSearch} autoFocus={hasNoCity || isForWidget} />
      </Section>
      <FormContent ref={scrollViewRef} keyboardDismissMode="on-drag">
        {searchText === '' ? (
          <>
            {hasStartedSearch && <SuggestedCities onSelect={addPlace} />}
            <CurrentLocationSection isCompact={isCompact} onSelect={chooseCity} />
            <SavedCityList isCompact={isCompact} onSelect={chooseCity} scrollViewRef={scrollViewRef} />
            {!hasStartedSearch && <SuggestedCities onSelect={addPlace} />}
          </>
        ) : (
          <SearchResults searchText={searchText} onSelect={addPlace} />
        )}
      </FormContent>
    </Screen>
  );
}
