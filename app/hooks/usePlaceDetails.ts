import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {millisecondsInDay} from 'date-fns/constants';

import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {type City, getCityParams} from '@veduta/app/weather/city';
import {fetchPlaceDetails} from '@veduta/app/weather/placeRequests';
import type {PlaceDetails} from '@veduta/domain/place';

export function usePlaceDetails(city: City): UseQueryResult<PlaceDetails> {
  const {api} = useRuntime();
  const [language] = usePreference('language');
  const params = getCityParams(city);
  return useQuery({queryKey: ['placeDetails', params, language], queryFn: () => fetchPlaceDetails(api, params, language), staleTime: millisecondsInDay});
}
