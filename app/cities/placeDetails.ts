import type {UseQueryOptions} from '@tanstack/react-query';
import {millisecondsInDay} from 'date-fns/constants';

import {type City, type CityParams, getCityParams} from '@veduta/app/cities/city';
import type {CityStore} from '@veduta/app/cities/cityStore';
import type {ApiClient} from '@veduta/app/network/apiClient';
import {type PersistenceDependencies, persistQueries, retainQueries} from '@veduta/app/network/queryPersistence';
import type {Language} from '@veduta/domain/language';
import {type PlaceDetails, placeDetailsSchema} from '@veduta/domain/place';

const QUERY_NAME = 'placeDetails';

export function fetchPlaceDetails(api: ApiClient, params: CityParams, language: Language): Promise<PlaceDetails> {
  return api.sendRequest({path: '/places/at', query: {...params, language}, schema: placeDetailsSchema});
}

export function getPlaceDetailsQuery(api: ApiClient, city: City, language: Language): UseQueryOptions<PlaceDetails> {
  const params = getCityParams(city);
  return {
    queryKey: [QUERY_NAME, params, language],
    queryFn: () => fetchPlaceDetails(api, params, language),
    select: details => (city.fixLimitation ? {...details, neighborhood: null} : details),
    staleTime: millisecondsInDay,
  };
}

/** Keeps the details of the user's cities only, so that the phone stores no history of positions. */
export async function persistPlaceDetails(dependencies: PersistenceDependencies, cities: CityStore): Promise<void> {
  await persistQueries(dependencies, {name: QUERY_NAME, schema: placeDetailsSchema});
  cities.subscribe(state => retainQueries(dependencies.queryClient, QUERY_NAME, state.cities.map(getCityParams)));
}
