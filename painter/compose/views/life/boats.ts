import {createBoxField, type Footprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {measurePolyline, type Polyline, simplifyPolyline} from '@veduta/painter/compose/geometry/polylines';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import {scatterIn} from '@veduta/painter/compose/geometry/scatter';
import {measureProp} from '@veduta/painter/compose/life/vehicles';
import {blocksForeground} from '@veduta/painter/compose/views/life/foreground';
import {getFramedHeight} from '@veduta/painter/compose/views/shot';
import type {Side} from '@veduta/painter/compose/views/variation';
import {getWaterType} from '@veduta/painter/compose/views/world/geography';
import {clipPolyline} from '@veduta/painter/compose/views/world/lines';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {isOffshore, liftPlan, type Point2, smoothCurve} from '@veduta/painter/models/kit';
import type {PropId} from '@veduta/painter/models/life/registry';
import type {PathMotion} from '@veduta/painter/models/scene/layout';

/** How far a boat gets in one loop. */
const SAILING_DISTANCE = 46;
const WAKE_LENGTH = 5;
/** A higher boat does not pass under an ordinary bridge. */
const MAX_RIVER_BOAT_HEIGHT = 3;
const MAX_SMALL_BOAT_LENGTH = 9;
/** View units per unit of the model. */
const FOREGROUND_BOAT_VIEW_SCALE = 5;
const MIN_BOAT_MAGNIFICATION = 0.28;

/** Lists the boats of a town's water. A repeated boat is more common. */
export function listFleet({town, geography}: WorldBuilder): PropId[] {
  const {transport, activity, size} = town;
  if (town.kind === 'park') return ['rowingBoat'];
  const typicalBoats = [...transport.typicalBoats, ...transport.typicalBoats];
  const waterType = getWaterType(town, geography);
  const riverBoats: PropId[] = size === 'city' ? ['tourBoat', 'barge', 'fishingBoat'] : ['rowingBoat', 'fishingBoat'];
  const seaBoats: PropId[] = ['sailboat', 'sailboat', 'sailboat', 'fishingBoat', size === 'city' ? 'ferry' : 'fishingBoat'];
  const fleet = [...typicalBoats, ...(waterType === 'sea' || waterType === 'lake' ? seaBoats : riverBoats)];
  return activity.isStormy || activity.isFreezing ? fleet.filter(id => id !== 'sailboat' && id !== 'rowingBoat') : fleet;
}

function isNavigable(builder: WorldBuilder, point: Point2, radius: number): boolean {
  const isInBounds = (builder.geography.boundary?.(...point) ?? -Infinity) < -2 * radius;
  const isAground = builder.placements.some(({landmark, footprint}) => isOffshore(landmark) && createBoxField(footprint)(...point) < 2 * radius);
  return isInBounds && !isAground && builder.water.sample(...point) < -radius && !builder.obstacles.overlapsDisc(point, radius);
}

/** Adds a boat that rocks at anchor, if it has room and hides no landmark. Returns whether it did. */
export function tryMoorBoat(builder: WorldBuilder, point: Point2, yaw: number, id = builder.random.pickItem(listFleet(builder)), scale = 1): boolean {
  const {length, breadth, height} = measureProp(id);
  const radius = (breadth * scale) / 2;
  const hull = [-0.4, 0, 0.4].map(along => toPlanPoint({x: point[0], z: point[1], yaw}, along * length * scale, 0));
  const isClear = (center: Point2): boolean =>
    isNavigable(builder, center, radius) && !builder.roadways.overlapsDisc(center, radius) && builder.getLandmarkDistance(...center) > radius;
  if (!hull.every(center => builder.isInFrame(center, -radius, 0)) || !hull.every(isClear) || WATER_LEVEL + height * scale > builder.getHeightLimit(point, 0)) return false;
  for (const center of hull) builder.obstacles.addDisc(center, radius);
  const tilt = builder.town.activity.isStormy ? 6 : 2.5;
  builder.addMover({type: 'prop', id}, {type: 'sway', position: [point[0], WATER_LEVEL, point[1]], yaw, drift: [0.3, 0.08, 0.1], tilt, offset: builder.random.nextFloat()}, scale);
  return true;
}

/** Sends boats along the longest navigable part of `line`. */
export function addBoatCourse(builder: WorldBuilder, line: Polyline, id: PropId, scale = 1): void {
  const radius = (measureProp(id).breadth * scale) / 2 + 0.3;
  const parts = clipPolyline(line, 3, point => builder.isInFrame(point, 16) && builder.getMagnification(point) > MIN_BOAT_MAGNIFICATION && isNavigable(builder, point, radius));
  const course = findMinBy(parts, part => -part.length);
  if (!course || measurePolyline(course) < SAILING_DISTANCE / 2) return;
  for (const point of course) builder.obstacles.addDisc(point, radius);
  const copyCount = Math.ceil(measurePolyline(course) / (SAILING_DISTANCE * scale));
  const points = liftPlan(simplifyPolyline(course, 0.1), WATER_LEVEL);
  const motions = [0.55, 0.3, 0.8, 0.05].map((offset): PathMotion => ({type: 'path', points, isClosed: false, copyCount, offset, gait: 'sail'}));
  builder.addMover({type: 'prop', id, wakeLength: WAKE_LENGTH}, motions.find(motion => !blocksForeground(builder, motion)) ?? motions[0], scale);
}

export function pickLowBoat(builder: WorldBuilder): PropId {
  const lowBoats = listFleet(builder).filter(id => measureProp(id).height < MAX_RIVER_BOAT_HEIGHT);
  return lowBoats.length > 0 ? builder.random.pickItem(lowBoats) : 'barge';
}

/** Sends boats along each waterway. Their course weaves, so that they do not line up. */
export function addChannelBoats(builder: WorldBuilder): void {
  for (const channel of builder.geography.channels) {
    const line = channel.map(([x, z, halfWidth], index): Point2 => [x + halfWidth * 0.22 * Math.sin(index * 1.3), z]);
    addBoatCourse(builder, smoothCurve(builder.random.nextBoolean() ? line : line.reverse()), pickLowBoat(builder));
  }
}

/** Anchors about `count` boats in `area`, and more in a Pro picture. */
export function scatterBoats(builder: WorldBuilder, area: Footprint, count: number, scale = 1): void {
  const {random, town} = builder;
  const tryMoor = (point: Point2): boolean => tryMoorBoat(builder, point, random.pickItem([0, 180]) + random.nextBetween(-35, 35), undefined, scale);
  scatterIn(random, area, count * town.propDensity ** 2 * (town.activity.isStormy ? 0.4 : 1), tryMoor, 10);
}

export function pickSmallBoat(builder: WorldBuilder): PropId {
  return builder.random.pickItem(listFleet(builder).filter(id => measureProp(id).length < MAX_SMALL_BOAT_LENGTH));
}

/** Anchors one boat near the foot of the picture, opposite `side`. */
export function addForegroundBoat(builder: WorldBuilder, side: Side): void {
  const [x, , z] = builder.shot.projection.findPlanePoint([-38 * side, getFramedHeight(builder.brief.style, 0.13)], WATER_LEVEL) ?? [0, 0, 0];
  tryMoorBoat(builder, [x, z], 90 + 110 * side, pickSmallBoat(builder), Math.min(1.2, FOREGROUND_BOAT_VIEW_SCALE / builder.getMagnification([x, z])));
}
