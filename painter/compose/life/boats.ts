import {traceLines} from '@veduta/painter/compose/geometry/contours';
import {createDisc, getGradient, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {findRuns, getHeading, type Polyline, resamplePolyline, simplifyPolyline} from '@veduta/painter/compose/geometry/polylines';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import {scatterIn, WHOLE_LAND} from '@veduta/painter/compose/geometry/scatter';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {countCopies, MoverSchedule} from '@veduta/painter/compose/life/moverSchedule';
import {addCircuit} from '@veduta/painter/compose/life/people';
import {measureProp} from '@veduta/painter/compose/life/vehicles';
import {isWhollyVisible, type VisibilityTest} from '@veduta/painter/compose/sites/visibility';
import {getEdgeDistance, WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {BRIDGE_CLEARANCE} from '@veduta/painter/models/ground/structures/bridges';
import {isOffshore, liftPlan, type Point2} from '@veduta/painter/models/kit';
import type {PropId} from '@veduta/painter/models/life/registry';
import type {PathMotion, SwayMotion} from '@veduta/painter/models/scene/layout';
import {createPoseSampler} from '@veduta/painter/models/scene/moverPoses';

/** In scene units per second. A tour boat is 11 long. */
const MAX_BOAT_SPEED = 5.6;
/** A boat that the town is known for shrinks until it fits a narrow river. */
const TYPICAL_BOAT_SCALES = [1, 0.8, 0.6];
const LONG_BOAT_LENGTH = 11;
const MIN_COURSE_LENGTH = 26;
/** From the waterline to a course in open water, the widest first. */
const OFFSHORE_DISTANCES = [17, 11, 6];

function listFleet({town, site}: LayoutBuilder): PropId[] {
  const {typicalBoats} = town.transport;
  const isCity = town.size === 'city';
  if (site.plan.waterType === 'pond' || town.kind === 'park') return ['rowingBoat'];
  if (site.plan.waterType !== 'open' && !(town.terrain.coast && site.plan.crossings.length > 0)) {
    return town.size !== 'village' ? [...typicalBoats, 'tourBoat', 'fishingBoat', 'barge'] : [...typicalBoats, 'rowingBoat', 'fishingBoat'];
  }
  const sailboats: PropId[] = town.activity.isStormy || town.activity.isFreezing ? [] : ['sailboat'];
  return [...(town.activity.event === 'regatta' ? sailboats : []), ...typicalBoats, ...sailboats, 'fishingBoat', isCity ? 'ferry' : 'fishingBoat'];
}

function getWaterDepth({topography}: LayoutBuilder, [x, z]: Point2): number {
  return -topography.waterline(x, z);
}

/** Returns the longest part of any of `lines` on which a boat stays afloat and within the land's outline. */
function findLongestCourse(builder: LayoutBuilder, lines: readonly Polyline[], halfLength: number, isClear: (point: Point2) => boolean): Polyline | undefined {
  const courses = lines.flatMap(line => {
    const points = resamplePolyline(line, 1);
    const isNavigable = (point: Point2): boolean => getEdgeDistance(...point) > Math.max(2.5, halfLength - 1) && getWaterDepth(builder, point) > 2 && isClear(point);
    return findRuns(points, isNavigable).map(({first, last}) => points.slice(first, last + 1));
  });
  return findMinBy(
    courses.filter(course => course.length > MIN_COURSE_LENGTH),
    course => -course.length,
  );
}

/** A channel's course passes under its bridges. In open water, a course follows the shore. */
function findCourse(builder: LayoutBuilder, length: number, height: number): Polyline | undefined {
  const {site, topography, streets} = builder;
  const isUnobstructed = (point: Point2): boolean => builder.obstacles.sample(...point) > 2.5;
  const isClearOfLandmarks = (point: Point2): boolean => site.placements.every(({subject, getDistance}) => !isOffshore(subject.landmark) || getDistance(...point) > 2.5);
  if (site.plan.waterType !== 'open') {
    const hasBridges = streets.bridges.length + site.plan.crossings.length > 0;
    return hasBridges && height > BRIDGE_CLEARANCE ? undefined : findLongestCourse(builder, site.plan.channels, length / 2, isClearOfLandmarks);
  }
  for (const distance of OFFSHORE_DISTANCES) {
    const course = findLongestCourse(builder, traceLines(topography.waterline, -distance, 4), length / 2, isUnobstructed);
    if (course) return course;
  }
  return undefined;
}

function tryAddCruisingBoats(builder: LayoutBuilder, id: PropId, schedule: MoverSchedule): boolean {
  const hull = measureProp(id);
  const course = findCourse(builder, hull.length, hull.height);
  if (!course) return false;
  const points = liftPlan(simplifyPolyline(builder.random.nextBoolean() ? course : course.toReversed(), 0.05), WATER_LEVEL);
  const copyCount = countCopies({points}, MAX_BOAT_SPEED);
  // At offset 0 one copy has no size in a still, which keeps a river from filling with equal boats.
  const soleOffset = copyCount > 2 ? 0 : builder.random.pickItem([0.35, 0.5, 0.65]);
  for (const offset of builder.town.activity.event === 'regatta' && id === 'sailboat' ? [0.2, 0.5, 0.8] : [soleOffset]) {
    const motion: PathMotion = {type: 'path', points, isClosed: false, copyCount, offset, gait: 'sail'};
    if (schedule.tryReserve({motion, scale: 1}, hull)) builder.addMover({type: 'prop', id, wakeLength: hull.length}, motion);
  }
  return true;
}

function tryMoorBoat(builder: LayoutBuilder, id: PropId, scale: number, schedule: MoverSchedule, moorings: readonly Point2[]): boolean {
  const {random, topography, town} = builder;
  const hull = measureProp(id);
  const [length, breadth] = [hull.length * scale, hull.breadth * scale];
  for (const [x, z] of moorings) {
    const yaw = getHeading(getGradient(topography.water, x, z)) + random.pickItem([-90, 90]);
    const keel = [-0.5, 0, 0.5].map(along => toPlanPoint({x, z, yaw}, along * length, 0));
    const isAfloat = keel.every(point => Math.min(getWaterDepth(builder, point), getEdgeDistance(...point), builder.obstacles.sample(...point)) > breadth / 2 + 0.3);
    const motion: SwayMotion = {type: 'sway', position: [x, WATER_LEVEL, z], yaw, drift: [0, 0.07, 0], tilt: town.activity.isStormy ? 7 : 2.5, offset: random.nextFloat()};
    if (!isAfloat || !schedule.tryReserve({motion, scale}, hull)) continue;
    builder.addMover({type: 'prop', id}, motion, scale);
    builder.obstacles.addShape({x, z, yaw, width: length + 3, depth: breadth + 3});
    return true;
  }
  return false;
}

/** Lists points of water that the camera sees, first those where it would also see both ends of a long boat. */
function listMoorings(builder: LayoutBuilder, isVisible: VisibilityTest): Point2[] {
  const {topography, random, projection} = builder;
  const moorings: Point2[] = [];
  // The near bank hides the water under it.
  const isClearOfBank = ([x, z]: Point2): boolean => topography.water(x + 4 * projection.getGroundDepth(1, 0), z + 4 * projection.getGroundDepth(0, 1)) < 0;
  const broadsideYaw = getHeading([projection.getViewX(1, 0), projection.getViewX(0, 1)]);
  const showsLength = ([x, z]: Point2, length: number): boolean => isWhollyVisible({x, y: WATER_LEVEL, z, yaw: broadsideYaw}, length, isVisible);
  scatterIn(random, WHOLE_LAND, 160, point => getWaterDepth(builder, point) > 1.2 && isClearOfBank(point) && showsLength(point, 0) && moorings.push(point) > 0);
  const openMoorings = moorings.filter(point => showsLength(point, LONG_BOAT_LENGTH));
  return [...new Set([...openMoorings, ...moorings])];
}

function isVisibleInStill({movers}: LayoutBuilder, id: PropId, isVisible: VisibilityTest): boolean {
  const poses = movers.filter(({model}) => model.type === 'prop' && model.id === id).flatMap(mover => createPoseSampler(mover)(0));
  return poses.some(pose => pose.scale[0] === 1 && isWhollyVisible(pose, measureProp(id).length, isVisible));
}

function addSkaters(builder: LayoutBuilder): void {
  const {random, town} = builder;
  scatterIn(random, WHOLE_LAND, 24 * town.activity.crowd * town.propDensity, ([x, z]) => {
    const radius = random.nextBetween(1.4, 2.4);
    if (Math.min(getWaterDepth(builder, [x, z]), getEdgeDistance(x, z), builder.obstacles.sample(x, z)) < radius + 0.8) return false;
    addCircuit(builder, 'skater', createDisc(x, z, radius), {lift: WATER_LEVEL, gait: 'roll'});
    builder.obstacles.addShape(createDisc(x, z, radius + 0.3));
    return true;
  });
}

/** Puts boats on the water, or skaters on the ice. */
export function addBoats(builder: LayoutBuilder, isVisible: VisibilityTest): void {
  const {site, topography, town} = builder;
  if (site.plan.waterType === 'none') return;
  if (topography.isFrozen) return addSkaters(builder);

  const schedule = new MoverSchedule();
  const fleet = listFleet(builder);
  const cruiser = site.plan.waterType === 'pond' ? undefined : fleet.find(id => tryAddCruisingBoats(builder, id, schedule));
  const needsMooring = (id: PropId): boolean => id !== cruiser || town.transport.isCarFree || !isVisibleInStill(builder, id, isVisible);
  const moored: PropId[] = [...fleet.filter(needsMooring), 'rowingBoat'];
  const moorings = listMoorings(builder, isVisible);
  const mooredCount = (site.plan.waterType === 'open' || site.plan.crossings.length > 0 ? 3 : 2) * town.propDensity + (town.character === 'waterfront' || town.hasCanals ? 3 : 0);
  for (let index = 0; index < mooredCount; index++) {
    const id = moored[index % moored.length];
    const scales = index < town.transport.typicalBoats.length ? TYPICAL_BOAT_SCALES : [1];
    for (const scale of scales) if (tryMoorBoat(builder, id, scale, schedule, moorings)) break;
  }
}
