import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {type Place, placeSearchSchema} from '@veduta/domain/place';

/** Each change of `text` aborts the previous request, and the previous results stay until the new ones arrive. */
export function usePlaceSearch(text: string): UseQueryResult<Place[]> {
  const {api} = useRuntime();
  const [language] = usePreference('language');
  return useQuery({
    queryKey: ['placeSearch', text, language],
    queryFn: async ({signal}) => (await api.sendRequest({path: '/places', query: {q: text, language}, schema: placeSearchSchema, signal})).places,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
