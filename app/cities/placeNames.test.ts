import {formatDistinctPlaceName, formatPlaceArea, formatPlaceName} from '@veduta/app/cities/placeNames';
import {createAppIntl} from '@veduta/app/lang/intl';
import {PARIS, TOKYO} from '@veduta/domain/testing/buildScene';

const intl = createAppIntl('en', console);
const TEXAS_PARIS = {...PARIS, id: 'texas', region: 'Texas', country: 'US', countryName: 'United States'};
const KENTUCKY_PARIS = {...TEXAS_PARIS, id: 'kentucky', region: 'Kentucky'};

test('a point far from its town is near it', () => {
  expect(formatPlaceName(intl, {...PARIS, isNear: true})).toBe('Near Paris');
});

test('an area omits a region of the same name', () => {
  expect(formatPlaceArea({...TOKYO, region: 'Tokyo'})).toBe('Japan');
});

test.each([
  ['no namesake', [TOKYO], 'Paris'],
  ['a namesake abroad', [PARIS], 'Paris, United States'],
  ['a namesake in its country', [PARIS, KENTUCKY_PARIS], 'Paris, Texas'],
])('a place with %s gets a distinct name', (_title, others, expected) => {
  expect(formatDistinctPlaceName(intl, TEXAS_PARIS, [TEXAS_PARIS, ...others])).toBe(expected);
});
