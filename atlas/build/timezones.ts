import lookUpTimezone from '@photostructure/tz-lookup';

import {MAX_CITY_OFFSET_KM} from '@veduta/atlas/build/namesakes';
import type {SourcePlace} from '@veduta/atlas/build/sourcePlace';
import {createNearbySearch, getDistanceKm} from '@veduta/atlas/geo';

const MIN_ISOLATION_KM = 300;
const MAX_ISLAND_PLACE_COUNT = 3;

/** GeoNames gives some remote islands the zone of their mainland region. Anywhere else it is more accurate than the lookup. */
export function createTimezoneCorrection(places: SourcePlace[]): (place: SourcePlace) => string {
  const listNearby = createNearbySearch(places);
  return place => {
    const timezone = lookUpTimezone(place.lat, place.lon);
    if (timezone === place.timezone || timezone.startsWith('Etc/')) {
      return place.timezone;
    }
    const neighbors = listNearby(place, {maxCount: MAX_ISLAND_PLACE_COUNT + 1, maxDistanceKm: MIN_ISOLATION_KM});
    const isRemote = neighbors.length <= MAX_ISLAND_PLACE_COUNT && neighbors.every(neighbor => getDistanceKm(place, neighbor) <= MAX_CITY_OFFSET_KM);
    return isRemote ? timezone : place.timezone;
  };
}
