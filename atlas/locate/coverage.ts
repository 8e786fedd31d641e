import {least} from 'd3-array';

import {getDistanceKm} from '@veduta/atlas/geo';
import type {Coordinates} from '@veduta/domain/place';

export const MAX_RADIUS_KM = 25;

/** Above this radius, size gives no further advantage, so that a metropolis does not absorb the towns beside its center. */
const MAX_WEIGHTED_RADIUS_KM = 9;

/** The source data has no boundaries, so each settlement is approximated by a circle. */
export interface Settlement extends Coordinates {
  radiusKm: number;
}

/** Negative inside the circle. */
export function getEdgeDistance(settlement: Settlement, point: Coordinates): number {
  return getDistanceKm(point, settlement) - settlement.radiusKm;
}

function getWeightedDistance(settlement: Settlement, point: Coordinates): number {
  return getDistanceKm(point, settlement) / Math.sqrt(Math.min(settlement.radiusKm, MAX_WEIGHTED_RADIUS_KM));
}

/** Among the circles that contain `point`, selects the nearest center, weighted by size. Outside all of them, selects the nearest edge. */
export function selectSettlement<Item extends Settlement>(settlements: readonly Item[], point: Coordinates): Item | undefined {
  const containing = settlements.filter(settlement => getEdgeDistance(settlement, point) <= 0);
  return least(containing, settlement => getWeightedDistance(settlement, point)) ?? least(settlements, settlement => getEdgeDistance(settlement, point));
}
