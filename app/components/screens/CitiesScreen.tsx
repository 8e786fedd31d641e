import {type ReactElement, useCallback, useState} from 'react';
import {useIntl} from 'react-intl';

import {createSavedCity} from '@veduta/app/cities/city';
import {canSaveCity, MAX_SAVED_CITIES} from '@veduta/app/cities/cityStore';
import {CityList} from '@veduta/app/components/cities/CityList';
import {SearchField} from '@veduta/app/components/cities/SearchField';
import {SearchResults} from '@veduta/app/components/cities/SearchResults';
import {FormContent, Screen, ScreenHeader, Section} from '@veduta/app/components/content';
import {useCities} from '@veduta/app/hooks/useCities';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useShowCity} from '@veduta/app/hooks/useShowCity';
import {useToast} from '@veduta/app/hooks/useToast';
import type {Place} from '@veduta/domain/place';

export function CitiesScreen(): ReactElement {
  const intl = useIntl();
  const {cities} = useRuntime();
  const [language] = usePreference('language');
  const {showError, showToast} = useToast();
  const showCity = useShowCity();
  const hasNoCity = useCities().length === 0;
  const [text, setText] = useState('');
  const searchText = text.trim();

  const addPlace = useCallback(
    (place: Place) => {
      if (!canSaveCity(cities.getState(), place.id)) {
        const message = intl.formatMessage(
          {defaultMessage: 'You can save {count} cities. Delete one to add another.', description: 'Error: the list of saved cities is full'},
          {count: MAX_SAVED_CITIES},
        );
        showToast({tone: 'error', message});
        return;
      }
      cities.saveCity(createSavedCity(place, language)).catch(showError);
      showCity(place.id);
    },
    [cities, intl, language, showCity, showError, showToast],
  );

  return (
    <Screen>
      <ScreenHeader title={intl.formatMessage({defaultMessage: 'Cities', description: 'Title of the city picker'})} exit="close" />
      <Section paddingTop={16} paddingBottom={4}>
        <SearchField text={text} onChangeText={setText} autoFocus={hasNoCity} />
      </Section>
      <FormContent keyboardDismissMode="on-drag">
        {searchText !== '' && <SearchResults searchText={searchText} onSelect={addPlace} />}
        <CityList onSelect={showCity} />
      </FormContent>
    </Screen>
  );
}
