import type {Atlas, PlaceQuery} from '@veduta/atlas/atlas';
import {describePlace, describeSceneSubject, getPlaceName, listLandmarkNames} from '@veduta/atlas/describePlace';
import {type Entry, type Gazetteer, isDistrict} from '@veduta/atlas/gazetteer/gazetteer';
import {findNearest} from '@veduta/atlas/geo';
import {findListedCityByPlaceId, LISTED_CITIES} from '@veduta/atlas/listedCities';
import {locateCity} from '@veduta/atlas/locate/locateCity';
import {describeDistrict, findNeighborhood} from '@veduta/atlas/locate/neighborhoods';
import {getSearchKey} from '@veduta/atlas/search/foldText';
import {searchEntries} from '@veduta/atlas/search/searchEntries';
import type {SceneSubject} from '@veduta/domain/brief';
import type {Language} from '@veduta/domain/language';
import type {Place, PlaceDetails} from '@veduta/domain/place';

const MAX_SEARCH_RESULTS = 10;
const MAX_SUBURB_DISTANCE_KM = 30;

export function createAtlas(gazetteer: Gazetteer): Atlas {
  const listedEntries = LISTED_CITIES.flatMap(city => gazetteer.findEntry(city.placeId) ?? []);

  function resolveQuery(query: PlaceQuery): Entry | undefined {
    return query.placeId === undefined ? locateCity(gazetteer, query) : gazetteer.findEntry(query.placeId);
  }

  function isInListedCity(entry: Entry): boolean {
    return findListedCityByPlaceId(gazetteer.getCity(entry).id) !== undefined;
  }

  /** Measures from the town's center, so that the offer is the same everywhere in the town. */
  function findNearbyCity(entry: Entry): Entry | undefined {
    const domesticCities = listedEntries.filter(city => city.region.country === entry.region.country);
    return isInListedCity(entry) ? undefined : findNearest(domesticCities, entry, MAX_SUBURB_DISTANCE_KM);
  }

  function searchPlaces(text: string, language: Language): Place[] {
    const placesByLabel = new Map<string, Place>();
    for (const entryIndex of searchEntries(gazetteer, text)) {
      const place = describePlace(gazetteer, gazetteer.getEntry(entryIndex), language);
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
    const neighborhood = isDistrict(entry) ? null : findNeighborhood(gazetteer, entry, query);
    const nearbyCity = findNearbyCity(entry);
    return {
      place: describePlace(gazetteer, entry, language),
      neighborhood: neighborhood?.name ?? null,
      landmarks: listLandmarkNames(gazetteer.getCity(entry), language),
      nearbyCity: nearbyCity ? {name: getPlaceName(nearbyCity, language), landmarks: listLandmarkNames(nearbyCity, language)} : null,
    };
  }

  function getSceneSubject(query: PlaceQuery & {useNearbyCity?: boolean}): SceneSubject | null {
    const {language} = query;
    const entry = resolveQuery(query);
    if (!entry) {
      return null;
    }
    const nearbyCity = query.useNearbyCity ? findNearbyCity(entry) : undefined;
    if (nearbyCity) {
      return describeSceneSubject(nearbyCity, null, language);
    }
    if (!isDistrict(entry)) {
      return describeSceneSubject(entry, findNeighborhood(gazetteer, entry, query), language);
    }
    const city = gazetteer.getCity(entry);
    if (isInListedCity(entry)) {
      return describeSceneSubject(city, describeDistrict(city, {...entry, name: entry.name.en}), language);
    }
    // Without a population, a district would be painted as a village.
    return describeSceneSubject({...entry, population: entry.population || city.population}, null, language);
  }

  return {searchPlaces, getPlace, locatePlace, getSceneSubject, listPlaceIds: minPopulation => gazetteer.listTownIds(minPopulation)};
}
