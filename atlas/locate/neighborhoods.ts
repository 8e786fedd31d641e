import type {PlaceQuery} from '@veduta/atlas/atlas';
import {type Entry, type Gazetteer, isDistrict} from '@veduta/atlas/gazetteer/gazetteer';
import {findNearest} from '@veduta/atlas/geo';
import {findListedCityByPlaceId} from '@veduta/atlas/listedCities';
import type {ListedNeighborhood} from '@veduta/atlas/listedCity';
import {getSearchKey} from '@veduta/atlas/search/foldText';
import type {SceneSubject} from '@veduta/domain/brief';
import {type Coordinates, roundCoordinates} from '@veduta/domain/place';

export type Neighborhood = NonNullable<SceneSubject['neighborhood']>;

const MAX_DISTANCE_KM = 2;
/** Within this distance a listed neighborhood wins over a nearer gazetteer district, which is usually less well known. */
const LISTED_PRIORITY_DISTANCE_KM = 1.2;

export interface NeighborhoodMatch {
  neighborhood: Neighborhood | null;
  /** Absent for the default neighborhood of a city chosen by name. */
  center?: Coordinates;
}

/** Ignores case, accents and punctuation. */
export function isSameName(first: string, second: string): boolean {
  return getSearchKey(first) === getSearchKey(second);
}

export function listNeighborhoods(city: Entry): ListedNeighborhood[] {
  return findListedCityByPlaceId(city.id)?.neighborhoods ?? [];
}

export function findListedNeighborhood(city: Entry, point: Coordinates, maxDistanceKm: number): ListedNeighborhood | undefined {
  return findNearest(listNeighborhoods(city), point, maxDistanceKm);
}

/** Gives a district of `city` the character of the listed neighborhood with its name or at its position. */
export function describeDistrict(city: Entry, district: Coordinates & {name: string}): Neighborhood {
  const listed = listNeighborhoods(city).find(({name}) => isSameName(name, district.name)) ?? findListedNeighborhood(city, district, LISTED_PRIORITY_DISTANCE_KM);
  return {name: district.name, character: listed?.character ?? null};
}

function findNeighborhoodAtPoint(gazetteer: Gazetteer, city: Entry, point: Coordinates): NeighborhoodMatch {
  const districts = gazetteer
    .listNearby(point, {maxDistanceKm: MAX_DISTANCE_KM})
    .filter(entry => isDistrict(entry) && entry.cityIndex === city.index && !entry.isHidden)
    .map(({name, lat, lon}) => ({name: name.en, lat, lon}));
  const nearest = findListedNeighborhood(city, point, LISTED_PRIORITY_DISTANCE_KM) ?? findNearest([...listNeighborhoods(city), ...districts], point, MAX_DISTANCE_KM);
  return {neighborhood: nearest ? describeDistrict(city, nearest) : null, center: nearest};
}

function isChosenByName(city: Entry, query: PlaceQuery): boolean {
  const [cityPoint, queryPoint] = [roundCoordinates(city), roundCoordinates(query)];
  return query.placeId !== undefined && cityPoint.lat === queryPoint.lat && cityPoint.lon === queryPoint.lon;
}

/** A listed city chosen by name gets its best-known neighborhood, because its gazetteer point can lie kilometres from the centre. */
export function findNeighborhood(gazetteer: Gazetteer, city: Entry, query: PlaceQuery): NeighborhoodMatch {
  const bestKnownNeighborhood = listNeighborhoods(city).at(0);
  return bestKnownNeighborhood && isChosenByName(city, query) ? {neighborhood: describeDistrict(city, bestKnownNeighborhood)} : findNeighborhoodAtPoint(gazetteer, city, query);
}
