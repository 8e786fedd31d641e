import {greatest, sort} from 'd3-array';

import type {Atlas, PlaceQuery, SceneQuery} from '@veduta/atlas/atlas';
import {describePlace, getPlaceName, translateName} from '@veduta/atlas/describePlace';
import {type Entry, type Gazetteer, isDistrict} from '@veduta/atlas/gazetteer/gazetteer';
import {getDistanceKm} from '@veduta/atlas/geo';
import {findListedCityByPlaceId, LISTED_CITIES} from '@veduta/atlas/listedCities';
import {type LocatedEntry, locatePoint} from '@veduta/atlas/locate/locatePoint';
import {describeSceneChoices, describeSceneSubject, findSceneSetting, listDefaultLandmarkIds, type SceneSetting, selectNeighborhood} from '@veduta/atlas/sceneSetting';
import {getSearchKey} from '@veduta/atlas/search/foldText';
import {searchEntries} from '@veduta/atlas/search/searchEntries';
import type {SceneSubject} from '@veduta/domain/brief';
import type {Language} from '@veduta/domain/language';
import type {Place, PlaceDetails, PlaceResult} from '@veduta/domain/place';
import type {SceneChoices} from '@veduta/domain/sceneRotation';

const MAX_SEARCH_RESULTS = 10;
const MAX_SUGGESTIONS = 8;
export const MAX_SUBURB_DISTANCE_KM = 50;

export function createAtlas(gazetteer: Gazetteer): Atlas {
  const listedEntries = LISTED_CITIES.flatMap(city => gazetteer.findEntry(city.placeId) ?? []);
  const entriesByFame = sort(
    listedEntries,
    city => -(findListedCityByPlaceId(city.id)?.landmarks.length ?? 0),
    city => -gazetteer.nameIndex.prominence[city.index],
  );
  const landmarksById = new Map(LISTED_CITIES.flatMap(city => city.landmarks).map(landmark => [landmark.id, landmark]));

  function resolveQuery(query: PlaceQuery): LocatedEntry | undefined {
    return query.placeId === undefined ? locatePoint(gazetteer, query) : gazetteer.findEntry(query.placeId);
  }

  function isInListedCity(entry: Entry): boolean {
    return findListedCityByPlaceId(gazetteer.getCity(entry).id) !== undefined;
  }

  /** A gravity model prefers a metropolis to a small town that is only a little nearer. It measures from the suburb's center, so that the offer is the same all over the suburb. */
  function findNearbyCity(entry: Entry): SceneSetting | undefined {
    const candidates = listedEntries.filter(city => city.region.country === entry.region.country && getDistanceKm(entry, city) <= MAX_SUBURB_DISTANCE_KM);
    const town = greatest(candidates, city => city.population / getDistanceKm(entry, city) ** 2);
    return town && !isInListedCity(entry) ? {town} : undefined;
  }

  function listLandmarkNames(landmarkIds: readonly string[], language: Language): string[] {
    return landmarkIds.flatMap(id => landmarksById.get(id) ?? []).map(({name}) => translateName(name, language));
  }

  function describeResult(entry: Entry, language: Language): PlaceResult {
    return {...describePlace(gazetteer, entry, language), hasLandmarks: isInListedCity(entry)};
  }

  function suggestPlaces(language: Language, userCountry?: string): PlaceResult[] {
    const domesticCities = entriesByFame.filter(city => city.region.country === userCountry).slice(0, MAX_SUGGESTIONS / 2);
    return [...new Set([...domesticCities, ...entriesByFame])].slice(0, MAX_SUGGESTIONS).map(city => describeResult(city, language));
  }

  function searchPlaces(text: string, language: Language, userCountry?: string): PlaceResult[] {
    const placesByLabel = new Map<string, PlaceResult>();
    for (const entryIndex of searchEntries(gazetteer, text, userCountry)) {
      const place = describeResult(gazetteer.getEntry(entryIndex), language);
      const label = [place.name, place.region ?? '', place.country].map(getSearchKey).join();
      if (!placesByLabel.has(label)) {
        placesByLabel.set(label, place);
      }
      if (placesByLabel.size === MAX_SEARCH_RESULTS) {
        break;
      }
    }
    return [...placesByLabel.values()];
  }

  function getPlace(placeId: string, language: Language): Place | null {
    const entry = gazetteer.findEntry(placeId);
    return entry ? describePlace(gazetteer, entry, language) : null;
  }

  function locatePlace(query: PlaceQuery): PlaceDetails | null {
    const {language} = query;
    const entry = resolveQuery(query);
    if (!entry) {
      return null;
    }
    const setting = findSceneSetting(gazetteer, entry, query);
    const nearbyCity = findNearbyCity(entry);
    return {
      place: describePlace(gazetteer, entry, language),
      neighborhood: isDistrict(entry) ? null : (setting.neighborhood?.name ?? null),
      landmarks: listLandmarkNames(listDefaultLandmarkIds(setting), language),
      nearbyCity: nearbyCity ? {name: getPlaceName(nearbyCity.town, language), landmarks: listLandmarkNames(listDefaultLandmarkIds(nearbyCity), language)} : null,
    };
  }

  function findSettings(query: SceneQuery): {local: SceneSetting; selected: SceneSetting} | null {
    const entry = resolveQuery(query);
    if (!entry) {
      return null;
    }
    const nearbyCity = query.useNearbyCity ? findNearbyCity(entry) : undefined;
    const local = nearbyCity ?? findSceneSetting(gazetteer, entry, query);
    return {local, selected: query.neighborhood ? selectNeighborhood(local, query.neighborhood) : local};
  }

  function getSceneSubject(query: SceneQuery): SceneSubject | null {
    const settings = findSettings(query);
    return settings && describeSceneSubject(settings.selected, query.language);
  }

  function getSceneChoices(query: SceneQuery): SceneChoices | null {
    const settings = findSettings(query);
    return settings && describeSceneChoices(settings.selected, settings.local.neighborhood, query.language);
  }

  return {
    searchPlaces,
    suggestPlaces,
    getPlace,
    locatePlace,
    getSceneSubject,
    getSceneChoices,
    listLandmarkNames,
    listPlaceIds: minPopulation => gazetteer.listTownIds(minPopulation),
  };
}
