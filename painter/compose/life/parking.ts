import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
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
function getSpotCost({streets, plots, topography, projection, getClearance, getLawnDistance}: LayoutBuilder, [x, z]: Point2): number {
  const groundCost = (plots.sample(x, z) < 0 ? USED_GROUND_COST : 0) + (getLawnDistance(x, z) < 1 ? LAWN_COST : 0) + topography.getLevel(x, z);
  return groundCost + Math.min(MAX_DISTANCE_COST, streets.getDistance(x, z)) + getClearance(x, z) - 0.05 * projection.getGroundDepth(x, z);
}

/** Lists the free points that the camera sees, the best first. */
function listSpots(builder: LayoutBuilder, isVisible: VisibilityTest): Point2[] {
  return divideArea(WHOLE_LAND, SPOT_SPACING, SPOT_SPACING)
    .filter(({x, z}) => builder.getFreeRadius(x, z) > MIN_FREE_RADIUS && isVisible(x, builder.topography.getLevel(x, z), z))
    .map(({x, z}) => ({x, z, cost: getSpotCost(builder, [x, z])}))
    .sort((first, second) => first.cost - second.cost)
    .map(({x, z}) => [x, z]);
}

/** Parks a vehicle along the nearest street, shore or wall, on the first of `spots` that has room and shows it whole. Returns whether it did. */
function tryParkVehicle(builder: LayoutBuilder, {id, hull, scale, isTypical}: Vehicle, spots: readonly Point2[], isVisible: VisibilityTest): boolean {
  const hasRoom = (point: Point2): boolean => builder.getFreeRadius(...point) > (hull.breadth * scale) / 2 + 0.1;
  for (const [x, z] of spots.filter(hasRoom)) {
    const bay = {x, z, width: hull.length * scale, depth: hull.breadth * scale, yaw: getHeading(getGradient(builder.getClearance, x, z)) + 90};
    if (![-0.45, -0.2, 0.2, 0.45].every(along => hasRoom(toPlanPoint(bay, along * bay.width, 0)))) continue;
    if (!isWhollyVisible({x, y: builder.topography.getLevel(x, z), z, yaw: bay.yaw}, bay.width, isVisible)) continue;
    builder.addObject({type: 'prop', id}, {x, z, yaw: bay.yaw, scale});
    builder.obstacles.addShape(growFootprint(bay, 0.1));
    builder.pavements.addShape(growFootprint(bay, 0.8));
    if (isTypical) reserveSightLine(builder, [x, z]);
    return true;
  }
  return false;
}

/** Parks each typical vehicle that the traffic does not show, and then others until the streets look busy. `visibleIds` has one entry for each vehicle in view. */
export function addParkedVehicles(builder: LayoutBuilder, vehicles: readonly Vehicle[], visibleIds: readonly PropId[], isVisible: VisibilityTest): void {
  if (builder.town.transport.isCarFree) return;
  const missing = [...new Set(vehicles)].filter(({id, isTypical}) => isTypical && !visibleIds.includes(id));
  const extraCount = MIN_VISIBLE_COUNTS[builder.town.size] - visibleIds.length - missing.length;
  if (missing.length === 0 && extraCount <= 0) return;

  const spots = listSpots(builder, isVisible).filter(spot => builder.town.size === 'city' || builder.streets.getDistance(...spot) < MAX_KERBSIDE_DISTANCE);
  for (const vehicle of missing) {
    // A partly hidden tram is better than none.
    if (!tryParkVehicle(builder, vehicle, spots, isVisible)) tryParkVehicle(builder, vehicle, spots, () => true);
  }
  const unusedSpots = spots.filter(spot => builder.plots.sample(...spot) > 0 && builder.getClearance(...spot) < MAX_CAR_CLEARANCE && builder.topography.getLevel(...spot) === 0);
  const cars = vehicles.filter(({hull}) => hull.length <= MAX_CAR_LENGTH);
  for (let index = 0; index < extraCount; index++) tryParkVehicle(builder, cars[index % cars.length], unusedSpots, isVisible);
}
