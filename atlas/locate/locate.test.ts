import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {getSearchKey} from '@veduta/atlas/search/foldText';
import {atlas, MIN_ACCURACY, readCases} from '@veduta/atlas/testing/atlasFixture';
import {placeDetailsSchema} from '@veduta/domain/place';

function locatePoint(lat, lon) {
  return atlas.locatePlace({lat, lon, language: 'en'});
}

function isLocated({lat, lon, city, country}) {
  const {place} = locatePoint(Number(lat), Number(lon));
  return place.country === country && getSearchKey(place.name) === getSearchKey(city);
}

describe('city', () => {
  it.each(['locateCases.tsv', 'heldOutLocateCases.tsv'])('is accurate on %s', fileName => {
    const cases = readCases(fileName);
    const misses = cases.filter(locateCase => !isLocated(locateCase));
    expect(1 - misses.length / cases.length, JSON.stringify(misses)).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });

  it.each([
    ['a town across the river from a metropolis', 40.74, -74.03, 'Hoboken'],
    ['an enclave', 34.07, -118.4, 'Beverly Hills'],
    ['a town across a border from a larger one', 48.57, 7.82, 'Kehl'],
    ['a central district that is recorded as a town', 39.9, 32.86, 'Ankara'],
    ['a district with a wrong county code', -23.57, -46.66, 'São Paulo'],
    ['a town in a disputed area', 45.35, 36.47, 'Kerch'],
    ['remote land', 66, 100, 'Tura'],
    ['a remote island', -27.12, -109.35, 'Hanga Roa'],
  ])('resolves %s', (_, lat, lon, expectedName) => {
    expect(locatePoint(lat, lon).place.name).toBe(expectedName);
  });

  it('searches across the antimeridian', () => {
    expect(locatePoint(-16.8, -179.99).place).toEqual(locatePoint(-16.8, 179.99).place);
  });

  it.each([
    [0, 0],
    [30, -40],
    [56.5, 3],
    [90, 0],
  ])('is null in the open ocean at %d, %d', (lat, lon) => {
    expect(locatePoint(lat, lon)).toBeNull();
  });

  it('is null or a valid response anywhere on earth', () => {
    fc.assert(
      fc.property(fc.integer({min: -9000, max: 9000}), fc.integer({min: -18000, max: 18000}), (latHundredths, lonHundredths) => {
        expect(placeDetailsSchema.nullable().safeParse(locatePoint(latHundredths / 100, lonHundredths / 100)).error).toBeUndefined();
      }),
      {numRuns: 1000},
    );
  });
});

describe('neighborhood', () => {
  it('comes from the gazetteer outside the listed cities', () => {
    expect(locatePoint(51.07, 13.75)).toMatchObject({place: {name: 'Dresden'}, neighborhood: 'Äußere Neustadt'});
  });

  it('is null in a village', () => {
    expect(locatePoint(47.56, 13.65)).toMatchObject({place: {name: 'Hallstatt'}, neighborhood: null});
  });
});
