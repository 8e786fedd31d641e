import {around, distance} from 'geokdbush';
import KDBush from 'kdbush';

import type {Coordinates} from '@veduta/domain/place';

export const KM_PER_DEGREE = 111.2;

const INDEX_NODE_SIZE = 32;

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distance(from.lon, from.lat, to.lon, to.lat);
}

/** Returns the nearest of `items` within `maxDistanceKm`, by a linear scan. */
export function findNearest<Item extends Coordinates>(items: readonly Item[], point: Coordinates, maxDistanceKm: number): Item | undefined {
  const itemsInRange = items.filter(item => getDistanceKm(point, item) <= maxDistanceKm);
  return itemsInRange.sort((first, second) => getDistanceKm(point, first) - getDistanceKm(point, second)).at(0);
}

export function buildSpatialIndex(points: readonly Coordinates[]): KDBush {
  const spatialIndex = new KDBush(points.length, INDEX_NODE_SIZE, Float32Array);
  for (const {lat, lon} of points) {
    spatialIndex.add(lon, lat);
  }
  return spatialIndex.finish();
}

export interface NearbyOptions {
  maxCount?: number;
  maxDistanceKm?: number;
}

/** Lists the items around a point, nearest first. */
export type NearbySearch<Item> = (point: Coordinates, options: NearbyOptions) => Item[];

export function createNearbySearch<Item extends Coordinates>(items: readonly Item[]): NearbySearch<Item> {
  const spatialIndex = buildSpatialIndex(items);
  return ({lat, lon}, {maxCount, maxDistanceKm}) => around(spatialIndex, lon, lat, maxCount, maxDistanceKm).map(index => items[index]);
}
