import {join} from 'node:path';

import {range} from 'd3-array';

import {estimateTownRadius} from '@veduta/atlas/build/radius';
import type {SourcePlace} from '@veduta/atlas/build/sourcePlace';
import {createContainmentTest, readSegments, sampleSegments} from '@veduta/atlas/derive/shapes';
import {createNearbySearch, KM_PER_DEGREE} from '@veduta/atlas/geo';
import type {Terrain} from '@veduta/domain/brief';
import type {Coordinates} from '@veduta/domain/place';

/** Water counts when it lies within the town's radius, limited to these distances. */
const MIN_WATER_DISTANCE_KM = 3;
const MAX_WATER_DISTANCE_KM = {coast: 12, lake: 9, river: 5};

/** Natural Earth's coastline follows estuaries far inland. Narrow water near a river is counted as that river. */
const ESTUARY_RIVER_DISTANCE_KM = 40;
const OPEN_WATER_PROBE_DISTANCE_KM = 6;
const OPEN_WATER_PROBE_COUNT = 24;
const MIN_OPEN_WATER_PROBES = 4;

/** Natural Earth omits small rivers and lakes, but many towns are named after theirs. */
const RIVER_NAME_PATTERN = /[ -]upon[ -]|-sur-(?!Mer)|-on-(?!Sea|the)| an der | River$| Rapids$/;
const LAKE_NAME_PATTERN = / am \S*[Ss]ee$|^Lake | Lake$|[ -]Lac$|sul Lago/;

type NearestPointSearch = (point: Coordinates, maxDistanceKm: number) => Coordinates | undefined;

async function loadNearestPointSearch(path: string): Promise<NearestPointSearch> {
  const listNearby = createNearbySearch(sampleSegments(await readSegments(path)));
  return (point, maxDistanceKm) => listNearby(point, {maxCount: 1, maxDistanceKm}).at(0);
}

function listProbes({lat, lon}: Coordinates): Coordinates[] {
  const latitudeOffset = OPEN_WATER_PROBE_DISTANCE_KM / KM_PER_DEGREE;
  const longitudeOffset = latitudeOffset / Math.cos((lat * Math.PI) / 180);
  const angles = range(OPEN_WATER_PROBE_COUNT).map(index => (2 * Math.PI * index) / OPEN_WATER_PROBE_COUNT);
  return angles.map(angle => ({lat: lat + latitudeOffset * Math.sin(angle), lon: lon + longitudeOffset * Math.cos(angle)}));
}

/** `directory` holds Natural Earth's 1:10m physical shapefiles. */
export async function loadWaterClassifier(directory: string): Promise<(place: SourcePlace) => Omit<Terrain, 'relief'>> {
  const findCoast = await loadNearestPointSearch(join(directory, 'ne_10m_coastline.shp'));
  const findLake = await loadNearestPointSearch(join(directory, 'ne_10m_lakes.shp'));
  const findRiver = await loadNearestPointSearch(join(directory, 'ne_10m_rivers_lake_centerlines.shp'));
  const isLand = createContainmentTest(await readSegments(join(directory, 'ne_10m_land.shp')));

  function isEstuary(shore: Coordinates): boolean {
    return findRiver(shore, ESTUARY_RIVER_DISTANCE_KM) !== undefined && listProbes(shore).filter(probe => !isLand(probe)).length < MIN_OPEN_WATER_PROBES;
  }

  return place => {
    const radiusKm = Math.max(estimateTownRadius(place), MIN_WATER_DISTANCE_KM);
    const shore = findCoast(place, Math.min(radiusKm, MAX_WATER_DISTANCE_KM.coast));
    const isOnEstuary = shore !== undefined && isEstuary(shore);
    const isOnRiver = findRiver(place, Math.min(radiusKm, MAX_WATER_DISTANCE_KM.river)) !== undefined;
    const isOnLake = findLake(place, Math.min(radiusKm, MAX_WATER_DISTANCE_KM.lake)) !== undefined;
    return {
      coast: shore !== undefined && !isOnEstuary,
      river: isOnRiver || isOnEstuary || RIVER_NAME_PATTERN.test(place.name),
      lake: isOnLake || LAKE_NAME_PATTERN.test(place.name),
    };
  };
}
