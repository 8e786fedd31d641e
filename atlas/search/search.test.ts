import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {getSearchKey} from '@veduta/atlas/search/foldText';
import {atlas, findPlace, MIN_ACCURACY, readCases} from '@veduta/atlas/testing/atlasFixture';
import {LANGUAGES} from '@veduta/domain/language';
import {placeSearchSchema} from '@veduta/domain/place';

const largeCities = fc.constantFrom(...atlas.listPlaceIds(500_000)).map(id => atlas.getPlace(id, 'en'));
const languages = fc.constantFrom(...LANGUAGES);

function isFoundFirst({query, city, country, region}) {
  const place = findPlace(query);
  return place?.country === country && getSearchKey(place.name) === getSearchKey(city) && (region === '' || place.region === region);
}

function searchIds(text) {
  return atlas.searchPlaces(text, 'en').map(place => place.id);
}

describe('matching', () => {
  it.each(readCases('searchCases.tsv'))('finds $city first for $query', searchCase => {
    expect(isFoundFirst(searchCase), JSON.stringify(findPlace(searchCase.query))).toBe(true);
  });

  it('is accurate on the held-out cases', () => {
    const cases = readCases('heldOutSearchCases.tsv');
    expect(cases.filter(isFoundFirst).length / cases.length).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });

  it('finds a city by the name and country that it shows in any language', () => {
    fc.assert(
      fc.property(largeCities, languages, ({id}, language) => {
        const {name, countryName} = atlas.getPlace(id, language);
        expect(searchIds(`${name}, ${countryName}`)).toContain(id);
      }),
    );
  });

  it('ignores case, spacing and surrounding punctuation', () => {
    fc.assert(
      fc.property(largeCities, ({name}) => {
        expect(searchIds(`  "${name.toUpperCase().replaceAll(' ', '   ')}". `)).toEqual(searchIds(name));
      }),
    );
  });

  it.each(['xhicago', 'hcicago', 'chciago', 'chiacgo', 'chiago', 'chiccago', 'chicagoo', 'chicaog'])('corrects the one typo in "%s"', text => {
    expect(findPlace(text).name).toBe('Chicago');
  });

  it('ignores a misspelled qualifier', () => {
    expect(findPlace('lyon, frnace')).toMatchObject({name: 'Lyon', country: 'FR'});
  });

  it('does not replace an unknown village by a similar name in another country', () => {
    expect(atlas.searchPlaces('Bibury, GB', 'en')).toEqual([]);
  });

  it('omits villages that match a famous name only by a former name', () => {
    const names = atlas.searchPlaces('new york', 'en').flatMap(place => (place.kind ? [] : place.name));
    expect(names.filter(name => !name.startsWith('New York'))).toEqual([]);
  });
});

describe('odd input', () => {
  it.each(['', '   ', ',,,', '%_\\', '🌧️', '\u0000', '\ud800', "'; DROP TABLE places; --", '99999', 'paris '.repeat(1000)])('returns no places for case %#', text => {
    expect(atlas.searchPlaces(text, 'en')).toEqual([]);
  });

  it('returns a valid response for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({unit: 'binary'})), languages, (text, language) => {
        expect(placeSearchSchema.safeParse({places: atlas.searchPlaces(text, language)}).error).toBeUndefined();
      }),
    );
  });
});

describe('labels', () => {
  it.each(['san jose', 'neustadt', 'springfield', 'santa cruz', 'urayasu'])('shows no two results alike for "%s"', text => {
    const labels = atlas.searchPlaces(text, 'en').map(({name, region, country}) => [name, region, country].join());
    expect(labels).toEqual([...new Set(labels)]);
  });

  it('adds the county to the smaller of two namesakes in a region', () => {
    expect(findPlace('newport, essex').region).toBe('Essex, England');
  });

  it('does not repeat the country as the region', () => {
    expect(findPlace('kowloon')).toMatchObject({region: null, countryName: 'Hong Kong'});
  });

  it.each([
    ['munich', 'de', {name: 'München', region: 'Bayern', countryName: 'Deutschland'}],
    ['florence', 'it', {name: 'Firenze', region: 'Toscana', countryName: 'Italia'}],
    ['london', 'fr', {name: 'Londres', region: 'Angleterre', countryName: 'Royaume-Uni'}],
    ['seville', 'es', {name: 'Sevilla', region: 'Andalucía', countryName: 'España'}],
    ['geneva', 'pt', {name: 'Genebra', region: 'Genebra', countryName: 'Suíça'}],
    ['amoy', 'en', {name: 'Xiamen', region: 'Fujian', countryName: 'China'}],
    ['Thāne', 'en', {name: 'Thane', region: 'Maharashtra', countryName: 'India'}],
  ])('names "%s" in %s', (text, language, expected) => {
    expect(findPlace(text, language)).toMatchObject(expected);
  });
});
