import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {PlaceRow} from '@veduta/app/components/cities/PlaceRow';
import {ListSection, QueryFallback, Section} from '@veduta/app/components/content';
import {BodyText} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {type PlaceSearch, usePlaceSearch} from '@veduta/app/hooks/usePlaceSearch';
import type {Place} from '@veduta/domain/place';

function NoMatches({search: {isUnknownPostcode, searchText}}: {search: PlaceSearch}): ReactElement {
  const intl = useIntl();
  const message = isUnknownPostcode
    ? intl.formatMessage(
        {defaultMessage: 'We don’t know the postcode “{text}”. Type the town’s name instead.', description: 'The city search lacks a postcode'},
        {text: searchText},
      )
    : intl.formatMessage(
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

interface SearchResultsProps {
  searchText: string;
  onSelect: (place: Place) => void;
}

export function SearchResults({searchText, onSelect}: SearchResultsProps): ReactElement {
  const {search, query} = usePlaceSearch(searchText);

  if (!search) {
    return (
      <Section>
        <QueryFallback query={query} />
      </Section>
    );
  }
  if (search.places.length === 0) {
    return <NoMatches search={search} />;
  }
  return (
    <ListSection>
      {search.places.map(place => (
        <PlaceRow key={place.id} place={place} searchText={search.searchText} onSelect={onSelect} />
      ))}
    </ListSection>
  );
}
