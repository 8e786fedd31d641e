import lookUpTimezone from '@photostructure/tz-lookup';

import {type Entry, Gazetteer} from '@veduta/atlas/gazetteer/gazetteer';
import {getEdgeDistance} from '@veduta/atlas/locate/coverage';
import {locateCity} from '@veduta/atlas/locate/locateCity';
import type {Coordinates, Place} from '@veduta/domain/place';

/** Beyond this distance from its edge, a point is no longer in a town, and may be in another time zone. */
const MAX_TOWN_DISTANCE_KM = 15;

export type LocatedEntry = Entry & Pick<Place, 'isNear'>;

/** Returns the town at `point`. A remote point is near a town or a destination, and keeps its own time zone. */
export function locatePoint(gazetteer: Gazetteer, point: Coordinates): LocatedEntry | undefined {
  const town = locateCity(gazetteer, point);
  const isInTown = (entry: Entry) => getEdgeDistance(entry, point) <= MAX_TOWN_DISTANCE_KM;
  if (town && (isInTown(town) || gazetteer.listNearby(point, {maxCount: 1}).some(entry => entry.cityIndex === town.index && isInTown(entry)))) {
    return town;
  }
  const entry = gazetteer.findNearestDestination(point, town ? getEdgeDistance(town, point) : MAX_TOWN_DISTANCE_KM) ?? town;
  if (!entry) {
    return undefined;
  }
  const timezone = lookUpTimezone(point.lat, point.lon);
  // The lookup gives a nautical zone at sea.
  return {...entry, isNear: !isInTown(entry), timezone: timezone.startsWith('Etc/') ? entry.timezone : timezone};
}
