import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {ListSection, QueryFallback, Section} from '@veduta/app/components/content';
import {Icon, Row, Touchable} from '@veduta/app/components/core';
import {BodyText, SmallText} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {useCity} from '@veduta/app/hooks/useCities';
import {usePlaceSearch} from '@veduta/app/hooks/usePlaceSearch';
import {HEIGHTS} from '@veduta/app/theme';
import type {Place} from '@veduta/domain/place';

interface SearchResultsProps {
  searchText: string;
  onSelect: (place: Place) => void;
}

function PlaceRow({place, searchText, onSelect}: SearchResultsProps & {place: Place}): ReactElement {
  const isSaved = useCity(place.id) !== null;
  const selectPlace = useCallback(() => onSelect(place), [onSelect, place]);
  const area = place.region === null || place.region === place.name ? place.countryName : `${place.region}, ${place.countryName}`;
  const matchLength = place.name.toLowerCase().startsWith(searchText.toLowerCase()) ? searchText.length : 0;

  return (
    <Touchable label={`${place.name}, ${area}`} onPress={selectPlace}>
      <Row gap={12} minHeight={HEIGHTS.row} paddingY={4}>
        <Row flex={1} wrap align="baseline" style={{columnGap: 6}}>
          <BodyText>
            <BodyText weight="black">{place.name.slice(0, matchLength)}</BodyText>
            {place.name.slice(matchLength)}
          </BodyText>
          <SmallText color="textSecondary">{area}</SmallText>
        </Row>
        <Icon name={isSaved ? 'checkmark-circle-outline' : 'add-circle-outline'} color={isSaved ? 'textSecondary' : 'accent'} />
      </Row>
    </Touchable>
  );
}

function NoMatches({searchText}: {searchText: string}): ReactElement {
  const message = useIntl().formatMessage(
    {defaultMessage: 'No town matches “{text}”. Check the spelling, or try a larger town nearby.', description: 'The city search found nothing'},
    {text: searchText},
  );
  useAnnouncement(message);
  return (
    <Section>
      <BodyText color="textSecondary">{message}</BodyText>
    </Section>
  );
}

export function SearchResults({searchText, onSelect}: SearchResultsProps): ReactElement {
  const query = usePlaceSearch(searchText);

  // While the query is paused offline, its data is that of an earlier search.
  if (!query.data || query.isPaused) {
    return (
      <Section>
        <QueryFallback query={query} />
      </Section>
    );
  }
  if (query.data.length === 0) {
    return <NoMatches searchText={searchText} />;
  }
  return (
    <ListSection>
      {query.data.map(place => (
        <PlaceRow key={place.id} place={place} searchText={searchText} onSelect={onSelect} />
      ))}
    </ListSection>
  );
}
