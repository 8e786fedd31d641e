import type {CityParams} from '@veduta/app/cities/city';
import type {ApiClient} from '@veduta/app/network/apiClient';
import type {Language} from '@veduta/domain/language';
import {type PlaceDetails, placeDetailsSchema} from '@veduta/domain/place';

export function fetchPlaceDetails(api: ApiClient, params: CityParams, language: Language): Promise<PlaceDetails> {
  return api.sendRequest({path: '/places/at', query: {...params, language}, schema: placeDetailsSchema});
}
