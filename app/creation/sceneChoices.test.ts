import {type City, CURRENT_CITY_ID} from '@veduta/app/cities/city';
import {getScenePlaceParams} from '@veduta/app/creation/sceneChoices';
import {PARIS} from '@veduta/domain/testing/buildScene';

const CURRENT_CITY: City = {id: CURRENT_CITY_ID, place: PARIS, language: 'en', coordinates: {lat: 48.89, lon: 2.34}, isCurrentLocation: true};

test('a precise fix is sent as a point', () => {
  expect(getScenePlaceParams(CURRENT_CITY, [])).toEqual({lat: 48.89, lon: 2.34, useNearbyCity: false});
});

test("a coarse fix is sent as the town's center", () => {
  expect(getScenePlaceParams({...CURRENT_CITY, fixLimitation: 'coarse'}, [])).toMatchObject({lat: 48.85, lon: 2.35, placeId: PARIS.id});
});
