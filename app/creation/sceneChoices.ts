import type {UseQueryOptions} from '@tanstack/react-query';
import {millisecondsInDay} from 'date-fns/constants';

import {type City, type CityParams, getCityParams} from '@veduta/app/cities/city';
import type {CityStore} from '@veduta/app/cities/cityStore';
import type {ApiClient} from '@veduta/app/network/apiClient';
import {type PersistenceDependencies, persistQueries, retainQueries} from '@veduta/app/network/queryPersistence';
import type {Language} from '@veduta/domain/language';
import {roundCoordinates} from '@veduta/domain/place';
import {type SceneChoices, sceneChoicesSchema} from '@veduta/domain/sceneRotation';

const QUERY_NAME = 'sceneChoices';

/** How a request identifies the place to paint. */
export type ScenePlaceParams = CityParams & {useNearbyCity: boolean; neighborhood?: string};

/** An imprecise fix may lie in another neighborhood, so the town's center replaces it. */
function getPointParams(city: City): CityParams {
  return city.fixLimitation ? {...roundCoordinates(city.place), placeId: city.place.id} : getCityParams(city);
}

export function getScenePlaceParams(city: City, nearbyCityPlaceIds: string[]): ScenePlaceParams {
  return {...getPointParams(city), useNearbyCity: nearbyCityPlaceIds.includes(city.place.id)};
}

export function fetchSceneChoices(api: ApiClient, params: ScenePlaceParams, language: Language): Promise<SceneChoices> {
  return api.sendRequest({path: '/places/scene-choices', query: {...params, language}, schema: sceneChoicesSchema});
}

export function getSceneChoicesQuery(api: ApiClient, params: ScenePlaceParams, language: Language): UseQueryOptions<SceneChoices> {
  const {useNearbyCity, neighborhood, ...point} = params;
  return {queryKey: [QUERY_NAME, point, {useNearbyCity, neighborhood, language}], queryFn: () => fetchSceneChoices(api, params, language), staleTime: millisecondsInDay};
}

/** Keeps the choices of the user's cities only, so that the phone stores no history of positions. */
export async function persistSceneChoices(dependencies: PersistenceDependencies, cities: CityStore): Promise<void> {
  await persistQueries(dependencies, {name: QUERY_NAME, schema: sceneChoicesSchema});
  cities.subscribe(state => retainQueries(dependencies.queryClient, QUERY_NAME, state.cities.map(getPointParams)));
}
