import {createBoxField, type Field, intersectRounded} from '@veduta/painter/compose/geometry/fields';
import {createSideField, offsetPolyline, type Polyline, roundCorners} from '@veduta/painter/compose/geometry/polylines';
import {createRoundabout} from '@veduta/painter/compose/plans/inlandPlans';
import {
  createLineAlongX,
  createLineAlongZ,
  createPlan,
  createWave,
  isCrowded,
  OFF_LAND,
  type Plan,
  type PlanContext,
  SHORE_ROAD_DISTANCE,
} from '@veduta/painter/compose/plans/plan';
import {interpolate, listPoints, type Point2, sampleRange, smoothStep} from '@veduta/painter/models/kit';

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
    footbridgeLines: sampleRange(15, along => createLineAlongZ(islandX + interpolate(-20, 20, along), islandZ)),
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

/** A river so broad that only its near bank is in the picture. */
export function drawBroadRiver(context: PlanContext): Plan {
  const {random, town} = context;
  const halfWidth = 16;
  const river = createWave(isCrowded(town) ? 46 : 40, random.nextBetween(3, 5), random.nextBetween(0, 6));
  return createPlan({
    ...getRiverParts(context, river, halfWidth),
    channels: [offsetPolyline(river, -halfWidth / 2)],
    streets: [offsetPolyline(river, -halfWidth - SHORE_ROAD_DISTANCE), createLineAlongZ(random.nextBetween(6, 14))],
    lots: listPoints([-16, -18], [32, -20], [-36, 8]),
  });
}

/** A river that flows towards the camera, between the landmarks. */
export function drawDiagonalRiver(context: PlanContext): Plan {
  const {random} = context;
  const [backX, frontX] = [random.nextBetween(-4, 4), random.nextBetween(16, 24)];
  const river = roundCorners(listPoints([backX, -OFF_LAND], [backX, -14], [frontX, 10], [frontX, OFF_LAND]), 16);
  return createPlan({
    ...getRiverParts(context, river, getHalfWidth(context)),
    streets: [createLineAlongX(random.nextBetween(26, 32))],
    lots: listPoints([-28, -16], [31, -26], [-14, 10]),
  });
}

/** Two rivers that meet before the leading landmark. */
export function drawConfluence(context: PlanContext): Plan {
  const {random} = context;
  const halfWidth = getHalfWidth(context);
  const [x, z] = [random.nextBetween(8, 13), random.nextBetween(17, 23)];
  const river = createWave(z, 2, random.nextBetween(0, 6));
  const [getRiverDistance, getBranchDistance] = [createChannelField(river, halfWidth), createChannelField(createLineAlongZ(x, -OFF_LAND, z), halfWidth * 0.7)];
  return createPlan({
    ...getRiverParts(context, river, halfWidth),
    water: (pointX, pointZ) => -intersectRounded(-getRiverDistance(pointX, pointZ), -getBranchDistance(pointX, pointZ), 8),
    streets: [offsetPolyline(river, halfWidth + SHORE_ROAD_DISTANCE)],
    lots: listPoints([-20, -18], [34, -20], [-30, 40]),
  });
}

/** The leading landmark in a roundabout, with the river along the front. */
export function drawRiverRoundabout(context: PlanContext): Plan {
  const center: Point2 = [-6, -16];
  const river = createWave(context.random.nextBetween(28, 31), 2, context.random.nextBetween(0, 6));
  return createPlan({
    ...getRiverParts(context, river, getHalfWidth(context)),
    streets: createRoundabout(context, center),
    lots: [center, [34, -30], [-36, 8]],
    isLeadCentered: true,
  });
}
