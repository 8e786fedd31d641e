import {toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {offsetPolyline, simplifyPolyline} from '@veduta/painter/compose/geometry/polylines';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {countCopies, isFadingInStill, MoverSchedule} from '@veduta/painter/compose/life/moverSchedule';
import {addParkedVehicles} from '@veduta/painter/compose/life/parking';
import {addTrain} from '@veduta/painter/compose/life/railway';
import {findRoutes, type Route} from '@veduta/painter/compose/life/routes';
import {listVehicles, type Vehicle} from '@veduta/painter/compose/life/vehicles';
import {isWhollyVisible, reserveSightLine, type VisibilityTest} from '@veduta/painter/compose/sites/visibility';
import {listGorgeRoads} from '@veduta/painter/compose/streets/gorgeRoad';
import type {StreetSegment} from '@veduta/painter/compose/streets/streetGraph';
import {ROAD} from '@veduta/painter/models/ground/dimensions';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';
import {isBridge, liftPlan, type Point2, type Point3} from '@veduta/painter/models/kit';
import type {PropId} from '@veduta/painter/models/life/registry';
import type {PathMotion} from '@veduta/painter/models/scene/layout';
import {createPoseSampler} from '@veduta/painter/models/scene/moverPoses';

type Lane = Pick<PathMotion, 'points' | 'isClosed'>;

interface TrafficContext {
  builder: LayoutBuilder;
  schedule: MoverSchedule;
  isVisible: VisibilityTest;
}

/** In scene units per second. A car is 2.7 long. */
const MAX_VEHICLE_SPEED = 6.5;
const MAX_WALKING_SPEED = 2.2;
const LANE_OFFSET = ROAD.width / 4;
const MIN_ROUTE_LENGTH = 20;
const ATTEMPTS_PER_LANE = 10;
const VEHICLES_PER_ROUTE: Record<TownSize, number> = {village: 1.2, town: 2, city: 3.2};

/** Keeps the points at which the lane bends or changes its gradient. */
function createLanePoints({streets}: LayoutBuilder, route: Route, kerbSide: number): Point3[] {
  const lane = offsetPolyline(route.points, kerbSide * LANE_OFFSET);
  const heights = route.points.map(point => streets.getHeight(...point));
  const bends = new Set(simplifyPolyline(lane, 0.06).map(String));
  const isGradientChange = (index: number): boolean => Math.abs(heights[index - 1] - 2 * heights[index] + heights[index + 1]) > 0.01;
  return lane.flatMap((point, index): Point3[] => (bends.has(String(point)) || isGradientChange(index) ? [[point[0], heights[index], point[1]]] : []));
}

/** A landmark footbridge is closed to traffic. */
function listOpenSegments({site, streets}: LayoutBuilder): StreetSegment[] {
  const footbridges = site.placements.filter(({subject: {landmark}}) => isBridge(landmark) && landmark.isFootbridge);
  return streets.segments.filter(({points}) => footbridges.every(({getDistance}) => points.every(point => getDistance(...point) > 0)));
}

/** Schedules a vehicle on the first of `lanes` that has room. Returns where a still shows its copies, or undefined if it did not fit. */
function tryAddVehicle({builder, schedule, isVisible}: TrafficContext, {id, hull, scale}: Vehicle, lanes: readonly Lane[], mustBeVisible: boolean): Point2[] | undefined {
  const {isCarFree} = builder.town.transport;
  for (const lane of lanes) {
    const copyCount = countCopies(lane, isCarFree ? MAX_WALKING_SPEED : MAX_VEHICLE_SPEED);
    for (let attempt = 0; attempt < ATTEMPTS_PER_LANE; attempt++) {
      const motion: PathMotion = {type: 'path', ...lane, copyCount, offset: builder.random.nextInteger(0, 99) / 100, gait: isCarFree ? 'walk' : 'roll'};
      if (isFadingInStill(motion)) continue;
      const visiblePoses = createPoseSampler({motion, scale})(0).filter(pose => pose.scale[0] === scale && isWhollyVisible(pose, hull.length * scale, isVisible));
      if ((mustBeVisible && visiblePoses.length === 0) || !schedule.tryReserve({motion, scale}, hull)) continue;
      builder.addMover({type: 'prop', id}, motion, scale);
      return visiblePoses.map(({x, z}) => [x, z]);
    }
  }
  return undefined;
}

function listGorgeLanes(builder: LayoutBuilder, kerbSide: number): Lane[] {
  const roads = listGorgeRoads(builder).filter(road => !road.isFootpath);
  return roads.flatMap(road =>
    [1, -1].map(direction => {
      const ends = [-0.5, 0.5].map(along => toPlanPoint(road, direction * along * road.width, direction * kerbSide * LANE_OFFSET));
      return {points: liftPlan(ends, road.y + ROAD.top), isClosed: false};
    }),
  );
}

function listLanes(builder: LayoutBuilder): Lane[] {
  const kerbSide = builder.town.transport.drivesOnLeft ? -1 : 1;
  const streetLanes = findRoutes(listOpenSegments(builder), kerbSide, builder.random)
    .filter(route => route.points.length > MIN_ROUTE_LENGTH)
    .map(route => ({points: createLanePoints(builder, route, kerbSide), isClosed: route.isClosed}));
  return [...streetLanes, ...listGorgeLanes(builder, kerbSide)];
}

/** Fills the streets. Each of the town's typical vehicles comes first, in plain view: driving if it can, and otherwise parked. */
export function addTraffic(builder: LayoutBuilder, isVisible: VisibilityTest): void {
  const {town, random} = builder;
  const context = {builder, schedule: new MoverSchedule(), isVisible};
  const lanes = listLanes(builder);
  const vehicles = listVehicles(town);
  const typicalCount = new Set(vehicles.filter(vehicle => vehicle.isTypical)).size;
  const density = (town.character === 'towers' ? 1.2 : 1) * (town.character === 'oldTown' ? 0.8 : 1) * town.propDensity ** 0.5;
  const visibleIds: PropId[] = [];
  addTrain(builder, context.schedule);

  for (let index = 0; index < lanes.length * VEHICLES_PER_ROUTE[town.size] * density; index++) {
    const vehicle = vehicles[index % vehicles.length];
    const mustBeVisible = index < typicalCount;
    const positions = tryAddVehicle(context, vehicle, mustBeVisible ? random.shuffleItems(lanes) : [lanes[index % lanes.length]], mustBeVisible) ?? [];
    visibleIds.push(...positions.map(() => vehicle.id));
    if (mustBeVisible && positions.length > 0) reserveSightLine(builder, positions[0]);
  }
  addParkedVehicles(builder, vehicles, visibleIds, isVisible);
}
