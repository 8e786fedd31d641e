import type {IntlShape} from 'react-intl';

import type {Place} from '@veduta/domain/place';

/** Formats a city's name wherever it is shown. A point far from any town reads "Near Eucla". */
export function formatPlaceName(intl: IntlShape, {name, isNear}: Pick<Place, 'name' | 'isNear'>): string {
  return isNear ? intl.formatMessage({defaultMessage: 'Near {town}', description: 'Name of a position that is far from any town'}, {town: name}) : name;
}

/** "in Paris" or "near Eucla", for use inside a sentence. */
export function formatPlaceLocative(intl: IntlShape, {name, isNear}: Pick<Place, 'name' | 'isNear'>): string {
  return isNear
    ? intl.formatMessage({defaultMessage: 'near {town}', description: 'Ends a phrase such as “Today near Eucla”'}, {town: name})
    : intl.formatMessage({defaultMessage: 'in {town}', description: 'Ends a phrase such as “Today in Paris”'}, {town: name});
}

/** "Illinois, United States", or "Illinois, US" if `isShort`. A region that only repeats the place's name is omitted. */
export function formatPlaceArea({name, region, country, countryName}: Place, {isShort = false} = {}): string {
  return region === null || region === name ? countryName : `${region}, ${isShort ? country : countryName}`;
}

/** Appends the region or country that tells `place` apart from its namesakes in `places`: "Springfield, Illinois". */
export function formatDistinctPlaceName(intl: IntlShape, place: Place, places: Place[]): string {
  const name = formatPlaceName(intl, place);
  const namesakes = places.filter(other => other.id !== place.id && other.name === place.name);
  if (namesakes.length === 0) return name;
  const sharesCountry = namesakes.some(other => other.country === place.country);
  return `${name}, ${sharesCountry ? (place.region ?? place.countryName) : place.countryName}`;
}
