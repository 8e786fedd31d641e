import {describe, expect, it} from 'vitest';

import {getDistanceKm} from '@veduta/atlas/geo';
import {getListedCity, LISTED_CITIES} from '@veduta/atlas/listedCities';
import {atlas, findPlace} from '@veduta/atlas/testing/atlasFixture';
import {roundCoordinates} from '@veduta/domain/place';

const MAX_NEIGHBORHOOD_DISTANCE_KM = 40;

it.each(['id', 'placeId'])('gives every city its own %s', field => {
  expect(new Set(LISTED_CITIES.map(city => city[field])).size).toBe(LISTED_CITIES.length);
});

it('throws for an unknown city id', () => {
  expect(() => getListedCity('atlantis')).toThrow('"atlantis"');
});

describe.each(LISTED_CITIES)('$id', city => {
  const place = atlas.getPlace(city.placeId, 'en');

  it('is the first search result for its name and country', () => {
    expect(findPlace(`${city.name.en}, ${city.country}`)).toMatchObject({id: city.placeId, country: city.country});
  });

  it('gives its scenes its own landmarks and terrain', () => {
    expect(atlas.getSceneSubject({...place, placeId: place.id, language: 'en'})).toMatchObject({
      listedCityId: city.id,
      landmarkIds: city.landmarks.map(landmark => landmark.id),
      place: {terrain: city.terrain},
    });
  });

  it('has 8 to 15 distinct neighborhoods', () => {
    expect(new Set(city.neighborhoods.map(({name}) => name)).size).toBeGreaterThanOrEqual(8);
    expect(city.neighborhoods.length).toBeLessThanOrEqual(15);
  });

  it('has its neighborhoods near its gazetteer entry', () => {
    expect(city.neighborhoods.filter(neighborhood => getDistanceKm(place, neighborhood) > MAX_NEIGHBORHOOD_DISTANCE_KM)).toEqual([]);
  });

  it('is located from the rounded center of each neighborhood', () => {
    const locateCityId = point => atlas.getSceneSubject({...roundCoordinates(point), language: 'en'})?.listedCityId;
    expect(city.neighborhoods.filter(neighborhood => locateCityId(neighborhood) !== city.id)).toEqual([]);
  });

  it('gives each neighborhood, with its character, at its center', () => {
    const located = city.neighborhoods.map(({lat, lon}) => atlas.getSceneSubject({lat, lon, language: 'en'})?.neighborhood);
    expect(located).toEqual(city.neighborhoods.map(({name, character}) => ({name, character})));
  });
});
