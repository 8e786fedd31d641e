import type {Draft} from '@veduta/painter/compose/draft';
import {offsetPolyline, simplifyPolyline} from '@veduta/painter/compose/geometry/polylines';
import {countCopies, type Hull, isFadingInStill, MoverSchedule} from '@veduta/painter/compose/life/moverSchedule';
import {addTrain} from '@veduta/painter/compose/life/railway';
import {findRoutes, type Route} from '@veduta/painter/compose/life/routes';
import {type StreetSegment} from '@veduta/painter/compose/streets/streetGraph';
import type {Town} from '@veduta/painter/compose/town/town';
import {ROAD} from '@veduta/painter/models/ground/dimensions';
import {type TownSize} from '@veduta/painter/models/houses/houseKit';
import {measureModel, type Point3} from '@veduta/painter/models/kit';
import {getProp, type PropId} from '@veduta/painter/models/life/registry';
import type {PathMotion} from '@veduta/painter/models/scene/layout';

/** In scene units per second. A car is 2.7 long. */
const MAX_VEHICLE_SPEED = 6.5;
const MAX_WALKING_SPEED = 2.2;
const LANE_OFFSET = ROAD.width / 4;
const MIN_ROUTE_LENGTH = 20;
const ATTEMPTS_PER_VEHICLE = 8;
const VEHICLES_PER_ROUTE: Record<TownSize, number> = {village: 0.9, town: 1.2, city: 1.8};

export function measureProp(id: PropId): Hull & {height: number} {
  const {width, depth, height} = measureModel(getProp(id));
  return {length: width, breadth: depth, height};
}

/** Keeps the points at which the lane bends or changes its gradient. */
function createLanePoints({streets}: Draft, route: Route, kerbSide: number): Point3[] {
  const lane = offsetPolyline(route.points, kerbSide * LANE_OFFSET);
  const heights = route.points.map(point => streets.getHeight(...point));
  const bends = new Set(simplifyPolyline(lane, 0.06).map(String));
  const isGradientChange = (index: number): boolean => Math.abs(heights[index - 1] - 2 * heights[index] + heights[index + 1]) > 0.01;
  return lane.flatMap((point, index): Point3[] => (bends.has(String(point)) || isGradientChange(index) ? [[point[0], heights[index], point[1]]] : []));
}

/** A landmark footbridge is closed to traffic. */
function listOpenSegments({site, streets}: Draft): StreetSegment[] {
  const footbridges = site.placements.filter(({subject: {landmark}}) => landmark.site === 'span' && landmark.isFootbridge);
  return streets.segments.filter(({points}) => footbridges.every(({getDistance}) => points.every(point => getDistance(...point) > 0)));
}

/** Lists what travels on the streets, in the order in which it is added. */
function listVehicles({transport, activity, size, vegetation}: Town): PropId[] {
  if (transport.isCarFree) return [activity.pedestrian];
  const {typicalVehicles, commonVehicles} = transport;
  const isExposed = (id: PropId): boolean => id === 'bicycle' || id === 'scooter';
  const typical = typicalVehicles.filter(id => !isExposed(id) || !(activity.isStormy || activity.isSnowing));
  const farmVehicles: PropId[] = size === 'village' && vegetation.crops.length > 0 ? ['car', 'tractor'] : [];
  return [...typical, ...farmVehicles, ...commonVehicles];
}

export function addTraffic(draft: Draft): void {
  const {town, random} = draft;
  const {isCarFree, drivesOnLeft} = town.transport;
  const kerbSide = drivesOnLeft ? -1 : 1;
  const lanes = findRoutes(listOpenSegments(draft), kerbSide, random)
    .filter(route => route.points.length > MIN_ROUTE_LENGTH)
    .map(route => ({points: createLanePoints(draft, route, kerbSide), isClosed: route.isClosed}));
  const vehicles = listVehicles(town);
  const trafficDensity = (town.character === 'towers' ? 1.4 : 1) * (town.character === 'oldTown' ? 0.6 : 1) * town.richness ** 0.6;
  const hulls = vehicles.map(measureProp);
  const schedule = new MoverSchedule();
  addTrain(draft, schedule);

  for (let index = 0; index < lanes.length * VEHICLES_PER_ROUTE[town.size] * trafficDensity; index++) {
    const lane = lanes[index % lanes.length];
    const id = vehicles[index % vehicles.length];
    const hull = hulls[index % vehicles.length];
    const copyCount = countCopies(lane, isCarFree ? MAX_WALKING_SPEED : MAX_VEHICLE_SPEED);
    for (let attempt = 0; attempt < ATTEMPTS_PER_VEHICLE; attempt++) {
      const motion: PathMotion = {type: 'path', ...lane, copyCount, offset: random.nextInteger(0, 99) / 100, gait: isCarFree ? 'walk' : 'roll'};
      if (isFadingInStill(motion) || !schedule.tryReserve({motion, scale: 1}, hull)) continue;
      draft.addMover({type: 'prop', id}, motion);
      break;
    }
  }
}
