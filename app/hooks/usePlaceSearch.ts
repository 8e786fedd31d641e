import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getLocales} from 'expo-localization';
import {useEffect, useState} from 'react';
import type {z} from 'zod';

import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {Language} from '@veduta/domain/language';
import {type PlaceResult, placeSearchSchema} from '@veduta/domain/place';

/** Long enough that the list does not flicker while the user types. */
const PREVIOUS_RESULTS_TIMEOUT_MS = 400;

export type PlaceSearch = z.infer<typeof placeSearchSchema> & {searchText: string};

/** The phone's region ranks namesakes. */
function useLocaleParams(): {language: Language; region?: string} {
  const [language] = usePreference('language');
  return {language, region: getLocales()[0].regionCode ?? undefined};
}

/** Each change of `searchText` aborts the previous request. `search` is that of an earlier text only for a moment, and then null until the response. */
export function usePlaceSearch(searchText: string): {search: PlaceSearch | null; query: UseQueryResult} {
  const {api} = useRuntime();
  const params = {q: searchText, ...useLocaleParams()};
  const query = useQuery({
    queryKey: ['placeSearch', params],
    queryFn: async ({signal}) => ({...(await api.sendRequest({path: '/places', query: params, schema: placeSearchSchema, signal})), searchText: params.q}),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  const [isStalled, setIsStalled] = useState(false);
  useEffect(() => {
    if (!query.isPlaceholderData) return;
    const timer = setTimeout(() => setIsStalled(true), PREVIOUS_RESULTS_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setIsStalled(false);
    };
  }, [query.isPlaceholderData]);

  return {search: isStalled ? null : (query.data ?? null), query};
}

/** Lists cities with landmarks. It is empty until they have loaded. */
export function usePlaceSuggestions(): PlaceResult[] {
  const {api} = useRuntime();
  const params = useLocaleParams();
  const {data} = useQuery({
    queryKey: ['placeSuggestions', params],
    queryFn: ({signal}) => api.sendRequest({path: '/places/suggestions', query: params, schema: placeSearchSchema, signal}),
    staleTime: Infinity,
  });
  return data?.places ?? [];
}
