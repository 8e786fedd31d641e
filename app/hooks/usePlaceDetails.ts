import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {millisecondsInDay} from 'date-fns/constants';

import {type City, getCityParams} from '@veduta/app/cities/city';
import {fetchPlaceDetails} from '@veduta/app/cities/placeRequests';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {PlaceDetails} from '@veduta/domain/place';

export function usePlaceDetails(city: City): UseQueryResult<PlaceDetails> {
  const {api} = useRuntime();
  const [language] = usePreference('language');
  const params = getCityParams(city);
  return useQuery({queryKey: ['placeDetails', params, language], queryFn: () => fetchPlaceDetails(api, params, language), staleTime: millisecondsInDay});
}
