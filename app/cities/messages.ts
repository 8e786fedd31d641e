import {defineMessages, type TypedMessageDescriptor} from 'react-intl';

import {type City, isLastKnownLocation} from '@veduta/app/cities/city';

const LOCATION_MESSAGES = defineMessages({
  current: {defaultMessage: 'Current location', description: 'Marks the city that follows the user'},
  lastKnown: {defaultMessage: 'Last known location', description: 'Marks the city that follows the user, while the app cannot locate them'},
});

export const PLACE_KIND_NAMES = defineMessages({
  island: {defaultMessage: 'Island', description: 'Kind of place in the search results'},
  region: {defaultMessage: 'Region', description: 'Kind of place in the search results'},
  park: {defaultMessage: 'Park or natural area', description: 'Kind of place in the search results: a park, mountain or lake'},
  resort: {defaultMessage: 'Resort', description: 'Kind of place in the search results'},
  airport: {defaultMessage: 'Airport', description: 'Kind of place in the search results'},
});

export function getLocationMessage(currentCity: City): TypedMessageDescriptor {
  return isLastKnownLocation(currentCity) ? LOCATION_MESSAGES.lastKnown : LOCATION_MESSAGES.current;
}
