import lookUpTimezone from '@photostructure/tz-lookup';

import type {SearchableEntry} from '@veduta/atlas/build/buildNameIndex';
import type {Destination} from '@veduta/atlas/build/destination';
import {readDestinations} from '@veduta/atlas/build/readDestinations';
import {listSpellingKeys} from '@veduta/atlas/build/spellings';
import {getClimate} from '@veduta/atlas/build/terrain';
import {isDistrict} from '@veduta/atlas/gazetteer/gazetteer';
import {createNearbySearch, getDistanceKm} from '@veduta/atlas/geo';
import type {DestinationKind} from '@veduta/domain/place';

const NEIGHBOR_COUNT = 40;
/** Within this distance a town's time zone is more reliable than the approximate lookup. */
const MAX_SHARED_ZONE_DISTANCE_KM = 30;

/** Sizes the settlement in a destination's scenes. */
const SCENE_POPULATIONS: Record<DestinationKind, number> = {island: 3000, region: 6000, park: 0, resort: 2000, airport: 0};

/** Returns `towns` together with the destinations, sorted by id and indexed again. */
export function addDestinations(towns: SearchableEntry[]): SearchableEntry[] {
  const listNearby = createNearbySearch(towns);

  function buildEntry({country, keys, terrain, ...destination}: Destination): SearchableEntry[] {
    const town = listNearby(destination, {maxCount: NEIGHBOR_COUNT}).find(neighbor => neighbor.region.country === country);
    if (!town) {
      return [];
    }
    const isNearTown = getDistanceKm(town, destination) <= MAX_SHARED_ZONE_DISTANCE_KM;
    return [
      {
        ...town,
        ...destination,
        timezone: isNearTown ? town.timezone : lookUpTimezone(destination.lat, destination.lon),
        climate: getClimate(destination),
        terrain: terrain ?? {...town.terrain, coast: town.terrain.coast || destination.kind === 'island'},
        population: SCENE_POPULATIONS[destination.kind],
        radiusKm: 0,
        isHidden: false,
        hasLargerNamesake: false,
        keys: {...keys, name: [...Object.values(destination.name).flatMap(listSpellingKeys), ...(keys?.name ?? [])]},
      },
    ];
  }

  const destinations = readDestinations(towns.filter(town => !isDistrict(town))).flatMap(buildEntry);
  const entries = [...towns, ...destinations].sort((first, second) => (first.id < second.id ? -1 : 1));
  const indexesByEntry = new Map(entries.map((entry, index) => [entry, index]));
  return entries.map((entry, index) => ({...entry, index, cityIndex: indexesByEntry.get(entry.kind ? entry : towns[entry.cityIndex]) ?? index}));
}
