import {describe, expect, it} from 'vitest';

import {getDistanceKm} from '@veduta/atlas/geo';
import {atlas, choosePlace, findPlace, MIN_ACCURACY, readCases} from '@veduta/atlas/testing/atlasFixture';

describe('search beyond town names', () => {
  it.each([
    ['Bali', {name: 'Bali', kind: 'island', timezone: 'Asia/Makassar'}],
    ['maui', {name: 'Maui', region: 'Hawaii'}],
    ['Goa', {name: 'Goa', kind: 'region', country: 'IN'}],
    ['GOA', {name: 'Goa', kind: 'region'}],
    ['Majorque', {name: 'Mallorca'}],
    ['santorini', {name: 'Santorini'}],
    ['Isle of Skye', {name: 'Isle of Skye'}],
    ['sumatra', {name: 'Sumatra', kind: 'island'}],
    ['barbados', {name: 'Barbados', kind: 'island'}],
    ['yellowstone', {name: 'Yellowstone', kind: 'park'}],
    ['Yosemite National Park', {name: 'Yosemite'}],
    ['algonquin provincial park', {name: 'Algonquin', kind: 'park'}],
    ['cabo', {name: 'Cabo San Lucas'}],
    ['JFK', {id: 'a-JFK', timezone: 'America/New_York'}],
    ['SAN', {id: 'a-SAN'}],
    ['heathrow', {id: 'a-LHR'}],
    ['Flughafen Frankfurt', {id: 'a-FRA'}],
    ['90210', {name: 'Beverly Hills', region: 'California'}],
    ['M5V', {name: 'Toronto'}],
    ['m5v3l9', {name: 'Toronto'}],
    ['10115,de', {name: 'Berlin'}],
    ['28013 Madrid', {name: 'Madrid', country: 'ES'}],
    ['weather in Tucson', {name: 'Tucson'}],
    ['el tiempo en La Paz mañana', {name: 'La Paz'}],
    ['Leeds weather', {name: 'Leeds'}],
    ['서귀포', {name: 'Seogwipo'}],
    ['서귀포시', {name: 'Seogwipo'}],
    ['제주특별자치도 서귀포시', {name: 'Seogwipo'}],
    ['广东省深圳市', {name: 'Shenzhen'}],
    ['จังหวัดเชียงใหม่', {name: 'Chiang Mai'}],
    ['г. Сочи', {name: 'Sochi'}],
    ['Nosuchstreet, Leeds', {name: 'Leeds', country: 'GB'}],
    ['Headingley, Leeds', {country: 'GB'}],
    ['Fira Santorini', {country: 'GR'}],
  ])('finds %s', (text, expected) => {
    expect(findPlace(text)).toMatchObject(expected);
  });

  it('is accurate on searches in six languages', () => {
    const cases = readCases('userSearchCases.tsv');
    const passingCases = cases.filter(({query, language, region, country, latitude, longitude, radiusKm}) => {
      const [place] = atlas.searchPlaces(query, language, region);
      return place?.country === country && getDistanceKm(place, {lat: Number(latitude), lon: Number(longitude)}) <= Number(radiusKm);
    });
    expect(passingCases.length / cases.length).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });

  it.each(['SW1A 1AA', '1012 AB', '28013,es', '10115, india'])('finds no town for the unknown postcode %s', text => {
    expect(atlas.searchPlaces(text, 'en')).toEqual([]);
  });

  it.each([
    ['valencia', 'ES', 'ES'],
    ['valencia', 'VE', 'VE'],
    ['75001', 'FR', 'FR'],
    ['75001', 'US', 'US'],
    ['paris', 'US', 'FR'],
  ])('ranks %s for a user in %s', (text, userCountry, expectedCountry) => {
    expect(atlas.searchPlaces(text, 'en', userCountry)[0].country).toBe(expectedCountry);
  });

  it('finds no foreign town for a Spanish postcode in Spain', () => {
    expect(atlas.searchPlaces('28012', 'es', 'ES')).toEqual([]);
  });

  it('gives the painter the kind of a destination', () => {
    expect(atlas.getSceneSubject(choosePlace('Yosemite')).place).toMatchObject({kind: 'park', terrain: {relief: 'mountains'}});
  });
});

describe('listed cities', () => {
  it.each([
    ['paris', true],
    ['paris, texas', false],
  ])('are marked in the results for %s', (text, expected) => {
    expect(findPlace(text).hasLandmarks).toBe(expected);
  });

  it("are suggested from the user's country first", () => {
    expect(atlas.suggestPlaces('en', 'JP')[0]).toMatchObject({name: 'Tokyo', hasLandmarks: true});
  });
});
