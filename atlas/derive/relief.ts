import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';

import {cross, range} from 'd3-array';

import type {SourcePlace} from '@veduta/atlas/build/sourcePlace';
import {createNearbySearch, getDistanceKm, KM_PER_DEGREE} from '@veduta/atlas/geo';
import type {Terrain} from '@veduta/domain/brief';
import type {Coordinates} from '@veduta/domain/place';

const CELLS_PER_DEGREE = 12;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const METRES_PER_UNIT = 32;

/** Mountains are seen from afar, while hills must be in or beside the town. */
const MOUNTAIN_DISTANCE_KM = 25;
const MIN_MOUNTAIN_RISE_METRES = 550;
/** A town on a summit has nothing above it, but is far above its valleys. */
const MIN_MOUNTAIN_DROP_METRES = 900;
const TOWN_SAMPLE_DISTANCE_KM = 15;
const HILL_DISTANCE_KM = 10;
const MIN_HILL_RANGE_METRES = 130;

interface ElevationSample extends Coordinates {
  elevation: number;
}

function listGridSamples(grid: Uint8Array, point: Coordinates, maxDistanceKm: number): ElevationSample[] {
  const centerRow = Math.round((90 - point.lat) * CELLS_PER_DEGREE);
  const centerColumn = Math.round((point.lon + 180) * CELLS_PER_DEGREE);
  const rowSpan = Math.ceil((maxDistanceKm / KM_PER_DEGREE) * CELLS_PER_DEGREE);
  const columnSpan = Math.ceil(rowSpan / Math.cos((point.lat * Math.PI) / 180));
  const samples = cross(range(centerRow - rowSpan, centerRow + rowSpan + 1), range(centerColumn - columnSpan, centerColumn + columnSpan + 1), (row, column) => ({
    lat: 90 - row / CELLS_PER_DEGREE,
    lon: column / CELLS_PER_DEGREE - 180,
    elevation: grid[row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT)] * METRES_PER_UNIT,
  }));
  return samples.filter(sample => getDistanceKm(point, sample) <= maxDistanceKm);
}

/** `gridPath` is a gzipped ETOPO5 grid of one byte per cell. The elevations of `places` add detail between its cells. */
export function loadReliefClassifier(gridPath: string, places: SourcePlace[]): (place: SourcePlace) => Terrain['relief'] {
  const grid = gunzipSync(readFileSync(gridPath));
  const listNearby = createNearbySearch(places);

  return place => {
    const nearbyTowns = listNearby(place, {maxDistanceKm: TOWN_SAMPLE_DISTANCE_KM});
    const samples = [place, ...nearbyTowns, ...listGridSamples(grid, place, MOUNTAIN_DISTANCE_KM)];
    const nearElevations = samples.filter(sample => getDistanceKm(place, sample) <= HILL_DISTANCE_KM).map(sample => sample.elevation);
    const rise = Math.max(...samples.map(sample => sample.elevation)) - place.elevation;
    const drop = place.elevation - Math.min(...nearElevations);
    if (rise >= MIN_MOUNTAIN_RISE_METRES || drop >= MIN_MOUNTAIN_DROP_METRES) {
      return 'mountains';
    }
    return Math.max(...nearElevations) - Math.min(...nearElevations) >= MIN_HILL_RANGE_METRES ? 'hills' : 'flat';
  };
}
