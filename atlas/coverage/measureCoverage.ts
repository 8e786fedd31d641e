import {greatest, sort, sum} from 'd3-array';

import {MAX_SUBURB_DISTANCE_KM} from '@veduta/atlas/createAtlas';
import {createNearbySearch} from '@veduta/atlas/geo';
import type {Coordinates} from '@veduta/domain/place';

/** Bounds the search for gaps to a country's largest uncovered towns. */
const MAX_CANDIDATE_COUNT = 600;

interface PopulatedPoint extends Coordinates {
  population: number;
}

export interface Gap<Town> {
  town: Town;
  /** The fraction of the population that listing `town` would add, after the gaps before it are filled. */
  addedFraction: number;
}

export interface Coverage<Town> {
  /** The fraction of the population within `MAX_SUBURB_DISTANCE_KM` of a listed town. */
  coveredFraction: number;
  /** The largest first. */
  gaps: Gap<Town>[];
}

/** Measures how many of the people in `towns` live near one of `listedTowns`, and chooses greedily which towns to list next. */
export function measureCoverage<Town extends PopulatedPoint>(towns: readonly Town[], listedTowns: readonly Town[], gapCount: number): Coverage<Town> {
  const searchNearby = createNearbySearch(towns);
  const listNeighbors = (town: Town): Town[] => searchNearby(town, {maxDistanceKm: MAX_SUBURB_DISTANCE_KM});
  const totalPopulation = sum(towns, town => town.population);
  const covered = new Set(listedTowns.flatMap(listNeighbors));
  const listUncovered = (area: readonly Town[]): Town[] => area.filter(town => !covered.has(town));
  const getFraction = (area: Iterable<Town>): number => sum(area, town => town.population) / totalPopulation;
  const coveredFraction = getFraction(covered);

  const candidates = sort(listUncovered(towns), town => -town.population)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(town => ({town, neighbors: listNeighbors(town)}));
  const gaps: Gap<Town>[] = [];
  while (gaps.length < gapCount) {
    // A suburb can reach more people than its city, so only the largest town of an area stands for it.
    const centers = candidates.filter(({town, neighbors}) => greatest(listUncovered(neighbors), neighbor => neighbor.population) === town);
    const best = greatest(centers, ({neighbors}) => getFraction(listUncovered(neighbors)));
    if (!best) {
      break;
    }
    gaps.push({town: best.town, addedFraction: getFraction(listUncovered(best.neighbors))});
    best.neighbors.forEach(neighbor => covered.add(neighbor));
  }
  return {coveredFraction, gaps};
}
