import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {City} from '@veduta/app/cities/city';
import {getPlaceDetailsQuery} from '@veduta/app/cities/placeDetails';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {PlaceDetails} from '@veduta/domain/place';

export function usePlaceDetails(city: City): UseQueryResult<PlaceDetails> {
  const {api} = useRuntime();
  const [language] = usePreference('language');
  return useQuery(getPlaceDetailsQuery(api, city, language));
}
