import {offsetPolyline, type Polyline} from '@veduta/painter/compose/geometry/polylines';
import {listVehicles} from '@veduta/painter/compose/life/vehicles';
import type {Town} from '@veduta/painter/compose/town/town';
import {blocksForeground, measureProminence} from '@veduta/painter/compose/views/life/foreground';
import {addWalkerPath, liftToGround} from '@veduta/painter/compose/views/life/people';
import {addProp, MIN_FURNISHED_MAGNIFICATION} from '@veduta/painter/compose/views/life/props';
import type {Side} from '@veduta/painter/compose/views/variation';
import {clipPolyline, listStations} from '@veduta/painter/compose/views/world/lines';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';
import {type Point3, sampleRange} from '@veduta/painter/models/kit';
import type {PropId} from '@veduta/painter/models/life/registry';
import type {PathMotion} from '@veduta/painter/models/scene/layout';
import {measurePathDistances} from '@veduta/painter/models/scene/moverPoses';

/** How far a vehicle gets in one loop. */
const DRIVING_DISTANCE = 42;
/** A lane has this many positions for vehicles in each `DRIVING_DISTANCE`. */
const POSITIONS_PER_LOOP = 6;
const VEHICLES_PER_LANE: Record<TownSize, number> = {village: 1, town: 1.6, city: 2.2};

export function getDrivingSide({transport}: Town): Side {
  return transport.drivesOnLeft ? -1 : 1;
}

function pickVehicle({random, town}: WorldBuilder): {id: PropId; scale: number} {
  const {id} = random.pickItem(listVehicles(town));
  return {id, scale: id === 'bicycle' || id === 'scooter' ? 0.85 : 1.12};
}

/** Sends up to `count` different vehicles along `points`. None is directly in front of the camera in the still picture. */
export function addTrafficLane(builder: WorldBuilder, points: Point3[], count: number): void {
  if (builder.town.transport.isCarFree) {
    addWalkerPath(builder, points, 1);
    return;
  }
  const length = measurePathDistances(points)[points.length - 1];
  if (length < DRIVING_DISTANCE * 0.6) return;
  const copyCount = Math.max(1, Math.floor(length / DRIVING_DISTANCE));
  const positionCount = Math.floor(POSITIONS_PER_LOOP * Math.min(1, length / DRIVING_DISTANCE));
  const shift = builder.random.nextFloat();
  const motions = sampleRange(positionCount, (_fraction, index): PathMotion => ({
    type: 'path',
    points,
    isClosed: false,
    copyCount,
    offset: (index + shift) / positionCount,
    gait: 'roll',
  }));

  const [nearest, ...others] = motions
    .filter(motion => !blocksForeground(builder, motion))
    .sort((first, second) => measureProminence(builder, second) - measureProminence(builder, first));
  for (const motion of [nearest, ...builder.random.shuffleItems(others)].slice(0, count).filter(Boolean)) {
    const {id, scale} = pickVehicle(builder);
    builder.addMover({type: 'prop', id}, motion, scale);
  }
}

/** Adds traffic in both directions, `laneOffset` from the center `line`, as far as vehicles are large enough to show. */
export function addTraffic(builder: WorldBuilder, line: Polyline, laneOffset: number): void {
  const {town} = builder;
  const minMagnification = town.transport.isCarFree ? 0.9 : MIN_FURNISHED_MAGNIFICATION;
  for (const part of clipPolyline(line, 5, point => builder.getMagnification(point) > minMagnification)) {
    for (const direction of [part, part.toReversed()]) {
      const lane = liftToGround(builder, offsetPolyline(direction, laneOffset * getDrivingSide(town)));
      addTrafficLane(builder, lane, Math.round(VEHICLES_PER_LANE[town.size] * town.propDensity));
    }
  }
}

export function addParkedVehicles(builder: WorldBuilder, line: Polyline, offset: number, probability: number): void {
  if (builder.town.transport.isCarFree) return;
  for (const {point, heading} of listStations(offsetPolyline(line, offset * getDrivingSide(builder.town)), 6.5).slice(1, -1)) {
    if (builder.getMagnification(point) < 1.4 * MIN_FURNISHED_MAGNIFICATION || !builder.random.nextBoolean(probability)) continue;
    const {id, scale} = pickVehicle(builder);
    addProp(builder, id, point, {yaw: heading, scale});
  }
}
