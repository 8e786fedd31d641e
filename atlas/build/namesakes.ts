import type {SourcePlace} from '@veduta/atlas/build/sourcePlace';
import {createNearbySearch} from '@veduta/atlas/geo';
import {getSearchKey} from '@veduta/atlas/search/foldText';

/** Sources disagree on the center of a place by up to these distances. */
export const MAX_CITY_OFFSET_KM = 15;
export const MAX_DISTRICT_OFFSET_KM = 6;

type NamedPoint = Pick<SourcePlace, 'name' | 'country' | 'lat' | 'lon'>;

/** Creates a search for the place that another source describes: one nearby, in the same country, with that name or alternate name. */
export function createNamesakeSearch(places: SourcePlace[], maxDistanceKm: number): (point: NamedPoint) => SourcePlace | undefined {
  const listNearby = createNearbySearch(places);
  const keysByPlace = new Map<SourcePlace, string[]>();

  /** The main name's key comes first. */
  function listKeys(place: SourcePlace): string[] {
    const keys = keysByPlace.get(place) ?? [place.name, ...place.alternateNames].map(getSearchKey);
    keysByPlace.set(place, keys);
    return keys;
  }

  return point => {
    const key = getSearchKey(point.name);
    const candidates = listNearby(point, {maxDistanceKm}).filter(place => place.country === point.country);
    return candidates.find(place => listKeys(place)[0] === key) ?? candidates.find(place => listKeys(place).includes(key));
  };
}
