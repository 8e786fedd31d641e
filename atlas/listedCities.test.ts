import {describe, expect, it} from 'vitest';

import {isDistrict} from '@veduta/atlas/gazetteer/gazetteer';
import {getDistanceKm} from '@veduta/atlas/geo';
import {getListedCity, LISTED_CITIES} from '@veduta/atlas/listedCities';
import {getSearchKey} from '@veduta/atlas/search/foldText';
import {atlas, gazetteer} from '@veduta/atlas/testing/atlasFixture';
import {roundCoordinates} from '@veduta/domain/place';

const MAX_NEIGHBORHOOD_COUNT = 20;
const MAX_NEIGHBORHOOD_DISTANCE_KM = 40;
/** Mount Fuji is 90 km from Tokyo. */
const MAX_LANDMARK_DISTANCE_KM = 100;
const NAMESAKE_DISTANCE_KM = 3;

it.each(['id', 'placeId'])('gives every city its own %s', field => {
  expect(new Set(LISTED_CITIES.map(city => city[field])).size).toBe(LISTED_CITIES.length);
});

it('throws for an unknown city id', () => {
  expect(() => getListedCity('atlantis')).toThrow('"atlantis"');
});

it('expands a list of terrain features', () => {
  expect(getListedCity('capeTown').terrain).toEqual({coast: true, river: false, lake: false, relief: 'mountains'});
});

describe.each(LISTED_CITIES.map(city => [`${city.regionId}/${city.id}`, city]))('%s', (_path, city) => {
  const place = atlas.getPlace(city.placeId, 'en');

  it('is a town of the gazetteer', () => {
    expect(isDistrict(gazetteer.findEntry(city.placeId))).toBe(false);
  });

  it('is found by its name within its country', () => {
    expect(atlas.searchPlaces(`${place.name}, ${place.country}`, 'en').map(({id}) => id)).toContain(city.placeId);
  });

  it('is the subject of its own scenes', () => {
    expect(atlas.getSceneSubject({...place, placeId: place.id, language: 'en'})).toMatchObject({listedCityId: city.id, place: {terrain: city.terrain}});
  });

  it('has a landmark', () => {
    expect(city.landmarks.length).toBeGreaterThan(0);
  });

  it('has its landmarks within sight', () => {
    expect(city.landmarks.filter(landmark => getDistanceKm(place, landmark) > MAX_LANDMARK_DISTANCE_KM)).toEqual([]);
  });

  it('has a short list of distinct neighborhoods', () => {
    const names = city.neighborhoods.map(({name}) => name);
    expect(names).toEqual([...new Set(names)].slice(0, MAX_NEIGHBORHOOD_COUNT));
  });

  it('has its neighborhoods near its gazetteer entry', () => {
    expect(city.neighborhoods.filter(neighborhood => getDistanceKm(place, neighborhood) > MAX_NEIGHBORHOOD_DISTANCE_KM)).toEqual([]);
  });

  it('lists no separate town as a neighborhood', () => {
    const listOtherTowns = point => gazetteer.listNearby(point, {maxDistanceKm: NAMESAKE_DISTANCE_KM}).filter(entry => !isDistrict(entry) && entry.id !== city.placeId);
    const isTown = neighborhood => listOtherTowns(neighborhood).some(town => getSearchKey(town.name.en) === getSearchKey(neighborhood.name));
    expect(city.neighborhoods.filter(isTown)).toEqual([]);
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
