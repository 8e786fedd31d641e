import type {PlaceQuery} from '@veduta/atlas/atlas';
import {getPlaceName, translateName} from '@veduta/atlas/describePlace';
import {type Entry, Gazetteer, isDistrict} from '@veduta/atlas/gazetteer/gazetteer';
import {getDistanceKm} from '@veduta/atlas/geo';
import {findListedCityByPlaceId} from '@veduta/atlas/listedCities';
import type {ListedLandmark} from '@veduta/atlas/listedCity';
import {describeDistrict, findNeighborhood, isSameName, listNeighborhoods, type Neighborhood} from '@veduta/atlas/locate/neighborhoods';
import type {SceneSubject} from '@veduta/domain/brief';
import type {Language} from '@veduta/domain/language';
import type {Coordinates} from '@veduta/domain/place';
import {MAX_LANDMARKS_PER_SCENE, type SceneChoices} from '@veduta/domain/sceneRotation';

/** The town and neighborhood that a scene shows. */
export interface SceneSetting {
  town: Entry;
  neighborhood?: Neighborhood | null;
  /** The landmarks nearest to this point rank first. It is the center of a neighborhood, never the user's position. */
  center?: Coordinates;
}

/** Alternates between the landmarks nearest to `center` and the best known. */
function rankLandmarks({town, center}: SceneSetting): ListedLandmark[] {
  const byFame = findListedCityByPlaceId(town.id)?.landmarks ?? [];
  const byDistance = center ? byFame.toSorted((first, second) => getDistanceKm(center, first) - getDistanceKm(center, second)) : byFame;
  return [...new Set(byDistance.flatMap((landmark, index) => [landmark, byFame[index]]))];
}

export function listDefaultLandmarkIds(setting: SceneSetting): string[] {
  const landmarks = rankLandmarks(setting).slice(0, MAX_LANDMARKS_PER_SCENE);
  return landmarks.map(({id}) => id);
}

export function findSceneSetting(gazetteer: Gazetteer, entry: Entry, query: PlaceQuery): SceneSetting {
  if (!isDistrict(entry)) {
    return {town: entry, ...findNeighborhood(gazetteer, entry, query)};
  }
  const city = gazetteer.getCity(entry);
  if (findListedCityByPlaceId(city.id)) {
    return {town: city, neighborhood: describeDistrict(city, {...entry, name: entry.name.en}), center: entry};
  }
  // Without a population, a district would be painted as a village.
  return {town: {...entry, population: entry.population || city.population}};
}

/** Moves `setting` to the listed neighborhood called `name`, if its town has one. */
export function selectNeighborhood(setting: SceneSetting, name: string): SceneSetting {
  const listed = listNeighborhoods(setting.town).find(neighborhood => isSameName(neighborhood.name, name));
  return listed ? {town: setting.town, neighborhood: {name: listed.name, character: listed.character}, center: listed} : setting;
}

export function describeSceneSubject(setting: SceneSetting, language: Language): SceneSubject {
  const {town, neighborhood = null} = setting;
  const {id, kind, lat, lon, region, population, elevation, climate} = town;
  const listedCity = findListedCityByPlaceId(id);
  const terrain = listedCity?.terrain ?? town.terrain;
  return {
    place: {id, name: getPlaceName(town, language), lat, lon, country: region.country, regionCode: region.code, population, elevation, climate, terrain, kind},
    listedCityId: listedCity?.id ?? null,
    landmarkIds: listDefaultLandmarkIds(setting),
    neighborhood,
  };
}

/** `localNeighborhood` is the one at the query's point, which stays on offer after the user has chosen another. */
export function describeSceneChoices(setting: SceneSetting, localNeighborhood: SceneSetting['neighborhood'], language: Language): SceneChoices {
  const {place, neighborhood} = describeSceneSubject(setting, language);
  const neighborhoods = [...(localNeighborhood ? [localNeighborhood] : []), ...listNeighborhoods(setting.town)];
  return {
    placeId: place.id,
    hasWater: place.terrain.coast || place.terrain.river || place.terrain.lake,
    landmarks: rankLandmarks(setting).map(({id, name}) => ({id, name: translateName(name, language)})),
    neighborhood: neighborhood?.name ?? null,
    neighborhoods: [...new Set(neighborhoods.map(({name}) => name))],
  };
}
