import {type ReactElement, useCallback, useState} from 'react';
import {useIntl} from 'react-intl';

import {CityList} from '@veduta/app/components/cities/CityList';
import {SearchField} from '@veduta/app/components/cities/SearchField';
import {SearchResults} from '@veduta/app/components/cities/SearchResults';
import {FormContent, Screen, ScreenHeader, Section} from '@veduta/app/components/content';
import {useCities} from '@veduta/app/hooks/useCities';
import {useCityActions} from '@veduta/app/hooks/useCityActions';
import {useShowCity} from '@veduta/app/hooks/useShowCity';
import type {Place} from '@veduta/domain/place';

export function CitiesScreen(): ReactElement {
  const intl = useIntl();
  const {addCity} = useCityActions();
  const showCity = useShowCity();
  const hasNoCity = useCities().length === 0;
  const [text, setText] = useState('');
  const searchText = text.trim();

  const addPlace = useCallback(
    (place: Place) => {
      if (addCity(place)) showCity(place.id);
    },
    [addCity, showCity],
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
