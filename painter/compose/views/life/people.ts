import {type Footprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {type Polyline, resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import {scatterIn} from '@veduta/painter/compose/geometry/scatter';
import {measureProp} from '@veduta/painter/compose/life/vehicles';
import type {Town} from '@veduta/painter/compose/town/town';
import {tryAddProp} from '@veduta/painter/compose/views/life/props';
import {clipPolyline} from '@veduta/painter/compose/views/world/lines';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {interpolate, interpolateTable, listPoints, type Point2, type Point3} from '@veduta/painter/models/kit';
import {measurePathDistances} from '@veduta/painter/models/scene/moverPoses';
import {DRAPE_LIFT} from '@veduta/painter/models/world/strips';

/** Below this magnification a person is a speck. */
const MIN_PERSON_MAGNIFICATION = 0.65;
/** Above this magnification a person or a vehicle would dominate the picture. */
const MAX_FIGURE_MAGNIFICATION = 11;
/** From the distance, people are enlarged so that they still show. Each row is a magnification and a scale. */
const PERSON_SCALES = listPoints([1.5, 1], [3, 0.88]);
/** How far a walker of scale 1 gets in one loop. */
const WALKING_DISTANCE = 8.5;
/** Bad weather thins a crowd only to this fraction, because its umbrellas are the color of the picture. */
const MIN_CROWD = 0.2;
const COMPANION_PROBABILITY = 0.4;
const COMPANION_SCALES = [0.64, 0.92, 0.97];

/** 1 is a fair day in a Standard picture. */
export function getCrowdDensity({activity, isSettled, propDensity}: Town): number {
  return (isSettled ? interpolate(MIN_CROWD, 1, activity.crowd) : activity.crowd) * propDensity;
}

/** Adds a standing person, often with a companion. Returns whether there was room. */
export function tryAddPeople(builder: WorldBuilder, point: Point2, yaw = builder.random.nextBetween(0, 360)): boolean {
  const {random, town} = builder;
  const magnification = builder.getMagnification(point);
  if (magnification < MIN_PERSON_MAGNIFICATION || magnification > MAX_FIGURE_MAGNIFICATION) return false;
  const scale = interpolateTable(PERSON_SCALES, magnification);
  if (!tryAddProp(builder, town.activity.pedestrian, point, {yaw, scale: scale * random.nextBetween(0.94, 1.04)})) return false;
  if (random.nextBoolean(COMPANION_PROBABILITY)) {
    const beside = toPlanPoint({x: point[0], z: point[1], yaw}, 0.1, (measureProp(town.activity.pedestrian).breadth + 0.25) * scale);
    tryAddProp(builder, town.activity.pedestrian, beside, {yaw: yaw + random.nextBetween(0, 50), scale: scale * random.pickItem(COMPANION_SCALES)});
  }
  return true;
}

/** `count` is for a fair day in a Standard picture. */
export function scatterPeople(builder: WorldBuilder, area: Footprint, count: number): void {
  scatterIn(builder.random, area, count * getCrowdDensity(builder.town), point => tryAddPeople(builder, point), 5);
}

/** Sends `count` different walkers along `points`. Each is repeated at intervals of one loop's walk. */
export function addWalkerPath(builder: WorldBuilder, points: Point3[], count: number): void {
  const {town, random} = builder;
  const scale = interpolateTable(PERSON_SCALES, Math.max(...points.map(([x, , z]) => builder.getMagnification([x, z]))));
  const copyCount = Math.round(measurePathDistances(points)[points.length - 1] / (WALKING_DISTANCE * scale));
  if (copyCount < 2) return;
  const firstOffset = random.nextFloat();
  for (let index = 0; index < count; index++) {
    const offset = (firstOffset + (index + random.nextBetween(0, 0.5)) / count) % 1;
    builder.addMover({type: 'prop', id: town.activity.pedestrian}, {type: 'path', points, isClosed: false, copyCount, offset, gait: 'walk'}, scale);
  }
}

/** Sends walkers along the free parts of `line`, and keeps those parts free. */
export function addWalkers(builder: WorldBuilder, line: Polyline, count: number): void {
  const isWalkable = (point: Point2): boolean => builder.isInFrame(point, 4) && builder.isOnLand(point, 0.3) && !builder.obstacles.overlapsDisc(point, 0.1);
  for (const part of clipPolyline(line, 0.7, isWalkable)) {
    addWalkerPath(builder, liftToGround(builder, resamplePolyline(part, 3)), count);
    for (const point of part) builder.roadways.addDisc(point, 0.3);
  }
}

export function liftToGround({getHeight}: WorldBuilder, line: Polyline): Point3[] {
  return line.map(([x, z]) => [x, getHeight(x, z) + Math.min(getHeight(x, z), DRAPE_LIFT) + LIFTS.road, z]);
}
