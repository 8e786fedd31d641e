import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {formatDistinctPlaceName} from '@veduta/app/cities/placeNames';
import {Chip, Section} from '@veduta/app/components/content';
import {Row} from '@veduta/app/components/core';
import {useCities} from '@veduta/app/hooks/useCities';
import {usePlaceSuggestions} from '@veduta/app/hooks/usePlaceSearch';
import type {Place} from '@veduta/domain/place';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestedCitiesProps {
  onSelect: (place: Place) => void;
}

function SuggestionChip({place, label, onSelect}: SuggestedCitiesProps & {place: Place; label: string}): ReactElement {
  const selectPlace = useCallback(() => onSelect(place), [onSelect, place]);
  return <Chip label={label} icon="add" size="medium" onPress={selectPlace} />;
}

export function SuggestedCities({onSelect}: SuggestedCitiesProps): ReactElement | null {
  const intl = useIntl();
  const knownPlaces = useCities().map(city => city.place);
  const places = usePlaceSuggestions()
    .filter(place => !knownPlaces.some(({id}) => id === place.id))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (places.length === 0) return null;
  return (
    <Section title={intl.formatMessage({defaultMessage: 'Cities with landmarks', description: 'Heading of the suggestions in the city picker'})} paddingBottom={16}>
      <Row wrap gap={8}>
        {places.map(place => (
          <SuggestionChip key={place.id} place={place} label={formatDistinctPlaceName(intl, place, [...places, ...knownPlaces])} onSelect={onSelect} />
        ))}
      </Row>
    </Section>
  );
}
