import type {Draft} from '@veduta/painter/compose/draft';
import {getGradient, growFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {getHeading} from '@veduta/painter/compose/geometry/polylines';
import {divideArea, WHOLE_LAND} from '@veduta/painter/compose/geometry/scatter';
import type {Vehicle} from '@veduta/painter/compose/life/vehicles';
import {isWhollyVisible, reserveSightLine, type VisibilityTest} from '@veduta/painter/compose/sites/visibility';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';
import type {Point2} from '@veduta/painter/models/kit';
import type {PropId} from '@veduta/painter/models/life/registry';

const MIN_VISIBLE_COUNTS: Record<TownSize, number> = {village: 2, town: 5, city: 9};
const MAX_CAR_LENGTH = 4;
/** An ordinary car parks within this distance of a kerb, quay or wall. */
const MAX_CAR_CLEARANCE = 2.7;
const SPOT_SPACING = 1.4;
const MIN_FREE_RADIUS = 0.7;
/** From the middle of a street. Only in a city may a vehicle park further away, on a quay or a square. */
const MAX_KERBSIDE_DISTANCE = 5;
/** In units of distance from a street. */
const MAX_DISTANCE_COST = 12;
const USED_GROUND_COST = 10;
const LAWN_COST = 30;

/** Prefers the kerb, then the edge of any paving, and the front of the picture. */
function getSpotCost({streets, plots, topography, projection, getClearance, getLawnDistance}: Draft, [x, z]: Point2): number {
  const groundCost = (plots.sample(x, z) < 0 ? USED_GROUND_COST : 0) + (getLawnDistance(x, z) < 1 ? LAWN_COST : 0) + topography.getLevel(x, z);
  return groundCost + Math.min(MAX_DISTANCE_COST, streets.getDistance(x, z)) + getClearance(x, z) - 0.05 * projection.getNearness(x, z);
}

/** Lists the free points that the camera sees, the best first. */
function listSpots(draft: Draft, isVisible: VisibilityTest): Point2[] {
  return divideArea(WHOLE_LAND, SPOT_SPACING, SPOT_SPACING)
    .filter(({x, z}) => draft.getFreeRadius(x, z) > MIN_FREE_RADIUS && isVisible(x, draft.topography.getLevel(x, z), z))
    .map(({x, z}) => ({x, z, cost: getSpotCost(draft, [x, z])}))
    .sort((first, second) => first.cost - second.cost)
    .map(({x, z}) => [x, z]);
}

/** Parks a vehicle along the nearest street, shore or wall, on the first of `spots` that has room and shows it whole. Returns whether it did. */
function tryParkVehicle(draft: Draft, {id, hull, scale, isTypical}: Vehicle, spots: readonly Point2[], isVisible: VisibilityTest): boolean {
  const hasRoom = (point: Point2): boolean => draft.getFreeRadius(...point) > (hull.breadth * scale) / 2 + 0.1;
  for (const [x, z] of spots.filter(hasRoom)) {
    const bay = {x, z, width: hull.length * scale, depth: hull.breadth * scale, yaw: getHeading(getGradient(draft.getClearance, x, z)) + 90};
    if (![-0.45, -0.2, 0.2, 0.45].every(along => hasRoom(toPlanPoint(bay, along * bay.width, 0)))) continue;
    if (!isWhollyVisible({x, y: draft.topography.getLevel(x, z), z, yaw: bay.yaw}, bay.width, isVisible)) continue;
    draft.addObject({type: 'prop', id}, {x, z, yaw: bay.yaw, scale});
    draft.obstacles.addShape(growFootprint(bay, 0.1));
    draft.pavements.addShape(growFootprint(bay, 0.8));
    if (isTypical) reserveSightLine(draft, [x, z]);
    return true;
  }
  return false;
}

/** Parks each typical vehicle that the traffic does not show, and then others until the streets look busy. `visibleIds` has one entry for each vehicle in view. */
export function addParkedVehicles(draft: Draft, vehicles: readonly Vehicle[], visibleIds: readonly PropId[], isVisible: VisibilityTest): void {
  if (draft.town.transport.isCarFree) return;
  const missing = [...new Set(vehicles)].filter(({id, isTypical}) => isTypical && !visibleIds.includes(id));
  const extraCount = MIN_VISIBLE_COUNTS[draft.town.size] - visibleIds.length - missing.length;
  if (missing.length === 0 && extraCount <= 0) return;

  const spots = listSpots(draft, isVisible).filter(spot => draft.town.size === 'city' || draft.streets.getDistance(...spot) < MAX_KERBSIDE_DISTANCE);
  for (const vehicle of missing) {
    // A partly hidden tram is better than none.
    if (!tryParkVehicle(draft, vehicle, spots, isVisible)) tryParkVehicle(draft, vehicle, spots, () => true);
  }
  const unusedSpots = spots.filter(spot => draft.plots.sample(...spot) > 0 && draft.getClearance(...spot) < MAX_CAR_CLEARANCE && draft.topography.getLevel(...spot) === 0);
  const cars = vehicles.filter(({hull}) => hull.length <= MAX_CAR_LENGTH);
  for (let index = 0; index < extraCount; index++) tryParkVehicle(draft, cars[index % cars.length], unusedSpots, isVisible);
}
