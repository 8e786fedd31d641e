import {type City, getCityParams} from '@veduta/app/cities/city';
import {type CityStore, findCity} from '@veduta/app/cities/cityStore';
import {fetchPlaceDetails} from '@veduta/app/cities/placeDetails';
import type {ApiClient} from '@veduta/app/network/apiClient';
import type {Language} from '@veduta/domain/language';

/** Fetches the names of `city` in `language`, unless it already has them. */
export async function translateCity({api, cities}: {api: ApiClient; cities: CityStore}, city: City, language: Language): Promise<void> {
  if (city.language === language) return;
  const {place} = await fetchPlaceDetails(api, getCityParams(city), language);
  const isUnchanged = findCity(cities.getState(), city.id) === city;
  if (isUnchanged) await cities.saveCity({...city, place, language});
}
