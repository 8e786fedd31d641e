import {createBoxField, type Field} from '@veduta/painter/compose/geometry/fields';
import {createSideField, offsetPolyline, type Polyline, roundCorners} from '@veduta/painter/compose/geometry/polylines';
import {createRoundabout} from '@veduta/painter/compose/plans/inlandPlans';
import {createLineAlongZ, createPlan, createWave, OFF_LAND, type Plan, type PlanContext, SHORE_ROAD_DISTANCE} from '@veduta/painter/compose/plans/plan';
import {listPoints, type Point2, sampleRange, smoothStep} from '@veduta/painter/models/kit';

export function createChannelField(centerLine: Polyline, halfWidth: number): Field {
  const getSide = createSideField(centerLine);
  return (x, z) => Math.abs(getSide(x, z)) - halfWidth;
}

function getHalfWidth({town, random}: PlanContext): number {
  return random.nextBetween(6.6, 7.6) + (town.character === 'waterfront' ? 1.8 : 0);
}

function getRiverParts({town}: PlanContext, river: Polyline, halfWidth: number): Partial<Plan> {
  return {water: createChannelField(river, halfWidth), waterType: 'river', shore: town.size === 'village' ? 'bank' : 'quay', channels: [river]};
}

/** A river through the middle, with a road along one or both banks. */
export function drawRiverside(context: PlanContext): Plan {
  const {random, town} = context;
  const halfWidth = getHalfWidth(context);
  const river = createWave(random.nextBetween(7, 11), random.nextBetween(3, 6), random.nextBetween(-0.6, 0.6));
  const sides = town.size === 'city' ? random.pickItem([[1], [1, -1]]) : [-1];
  return createPlan({
    ...getRiverParts(context, river, halfWidth),
    streets: sides.map(side => offsetPolyline(river, side * (halfWidth + SHORE_ROAD_DISTANCE))),
    lots: listPoints([-22, -26], [29, -20], [-25, 35]),
  });
}

/** A river along the front, and a mall that leads from it to the leading landmark. */
export function drawEmbankment(context: PlanContext): Plan {
  const {random} = context;
  const halfWidth = getHalfWidth(context);
  const river = createWave(random.nextBetween(34, 37), 2.5, random.nextBetween(0, 6));
  const mallX = random.nextBetween(-14, -6);
  return createPlan({
    ...getRiverParts(context, river, halfWidth),
    streets: [offsetPolyline(river, -halfWidth - SHORE_ROAD_DISTANCE), createLineAlongZ(mallX + 22)],
    lots: listPoints([mallX, -27], [34, -12], [-36, 6]),
    parks: [{x: mallX, z: 5, width: 17, depth: 26, cornerRadius: 2}],
  });
}

/** A river that curves around the leading landmark. */
export function drawBend(context: PlanContext): Plan {
  const {random} = context;
  const halfWidth = getHalfWidth(context);
  const [x, z] = [random.nextBetween(6, 11), random.nextBetween(4, 9)];
  const river = roundCorners(listPoints([-OFF_LAND, z], [x, z], [x, -OFF_LAND]), random.nextBetween(26, 36));
  return createPlan({
    ...getRiverParts(context, river, halfWidth),
    streets: [offsetPolyline(river, halfWidth + SHORE_ROAD_DISTANCE)],
    lots: listPoints([-22, -25], [37, -14], [-23, 36]),
  });
}

function createFrontBend(x: number, z: number): Polyline {
  return roundCorners(listPoints([OFF_LAND, z], [x, z], [x, OFF_LAND]), 22);
}

/** A river that cuts off the front corner, with the town behind it. */
export function drawFrontBend(context: PlanContext): Plan {
  const {random} = context;
  const halfWidth = getHalfWidth(context);
  const river = createFrontBend(random.nextBetween(10, 20), random.nextBetween(16, 22));
  return createPlan({
    ...getRiverParts(context, river, halfWidth),
    streets: [offsetPolyline(river, halfWidth + SHORE_ROAD_DISTANCE)],
    lots: listPoints([-18, -22], [29, -20], [-27, 27]),
  });
}

/** A river that parts around an island, on which a landmark stands. */
export function drawIsland(context: PlanContext): Plan {
  const {random, subjects} = context;
  const [islandX, islandZ] = [random.nextBetween(13, 18), random.nextBetween(-4, 2)];
  const getIslandDistance = createBoxField({x: islandX, z: islandZ, width: 48, depth: 25, cornerRadius: 11});
  const getCenterZ = (x: number): number => islandZ + 12 * smoothStep(0, -45, x);
  const getHalfWidthAt = (x: number): number => 6.5 + 15.5 * smoothStep(-36, -2, x);
  const frontBank = sampleRange(29, (fraction): Point2 => {
    const x = (2 * fraction - 1) * OFF_LAND;
    return [x, getCenterZ(x) + getHalfWidthAt(x)];
  });
  const [mainlandLot, islandLot] = listPoints([-31, -24], [islandX + 3, islandZ]);
  return createPlan({
    ...getRiverParts(context, offsetPolyline(frontBank, -4.9), 0),
    water: (x, z) => Math.max((Math.abs(z - getCenterZ(x)) - getHalfWidthAt(x)) * 0.9, -getIslandDistance(x, z)),
    streets: [offsetPolyline(frontBank, SHORE_ROAD_DISTANCE)],
    lots: subjects.length > 2 ? [mainlandLot, islandLot, [-27, 40]] : [islandLot, mainlandLot],
  });
}

/** A river that swings towards the camera, with landmarks on both banks. */
export function drawMeander(context: PlanContext): Plan {
  const {random} = context;
  const halfWidth = getHalfWidth(context);
  const [backZ, frontZ, x] = [random.nextBetween(-4, 0), random.nextBetween(29, 34), random.nextBetween(-2, 5)];
  const river = roundCorners(listPoints([-OFF_LAND, backZ], [x - 9, backZ], [x + 9, frontZ], [OFF_LAND, frontZ]), 18);
  return createPlan({
    ...getRiverParts(context, river, halfWidth),
    streets: [offsetPolyline(river, -halfWidth - SHORE_ROAD_DISTANCE)],
    lots: listPoints([-17, -32], [32, -12], [-28, 26]),
  });
}

/** The leading landmark in a roundabout, with the river across the front corner. */
export function drawRiverRoundabout(context: PlanContext): Plan {
  const center: Point2 = [-8, -10];
  return createPlan({
    ...getRiverParts(context, createFrontBend(25, 27), getHalfWidth(context)),
    streets: createRoundabout(context, center),
    lots: [center, [32, -30], [-31, 28]],
    isLeadCentered: true,
  });
}
