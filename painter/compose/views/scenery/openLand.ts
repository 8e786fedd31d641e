import {createBoxField, growFootprint, sampleFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import {scatterIn} from '@veduta/painter/compose/geometry/scatter';
import {getBulk, toModelReference} from '@veduta/painter/compose/life/props';
import {SIDES} from '@veduta/painter/compose/views/variation';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {RUNWAY_HEIGHT} from '@veduta/painter/models/ground/structures/runway';
import {liftPlan, type Point2} from '@veduta/painter/models/kit';
import {AIRLINER_SIZE} from '@veduta/painter/models/parts';
import type {PathMotion} from '@veduta/painter/models/scene/layout';

const RUNWAY_BREADTH = 12;

/** Adds one of a park's or an airport's props if it has room and hides no landmark. Returns whether it did. */
export function tryAddOutdoorProp(builder: WorldBuilder, point: Point2, scale = 1.3): boolean {
  const {town, random} = builder;
  const id = random.pickItem(town.outdoorProps);
  const [radius, height] = [getBulk(id).radius * scale, Math.max(2, getBulk(id).height) * scale];
  if (!builder.isInFrame(point, radius, height) || !builder.isFree(point, radius) || height > builder.getHeightLimit(point, radius / 2)) return false;
  builder.obstacles.addDisc(point, radius * 1.3);
  const pose = {y: builder.getLowestHeight(point, radius / 2) + LIFTS.plaza, yaw: random.nextBetween(-40, 40), scale};
  builder.addInstance(toModelReference(id), point, {...pose, variant: random.nextInteger(1, 4), radius, height});
  return true;
}

/** Lays a runway that is `length` long, and rolls an airliner along it. Both are `scale` times their usual breadth. */
export function addRunwayStrip(builder: WorldBuilder, [x, z]: Point2, {length, yaw, scale}: {length: number; yaw: number; scale: number}): void {
  const ends = SIDES.map(side => toPlanPoint({x, z, yaw}, side * (length / 2 - AIRLINER_SIZE.radius * scale), 0));
  builder.addObject({type: 'structure', id: 'runway', width: length / scale, height: 0, depth: RUNWAY_BREADTH, color: 0}, [x, z], {yaw, scale});
  for (const point of resamplePolyline(ends, 4)) builder.roadways.addDisc(point, RUNWAY_BREADTH * scale * 0.6);
  builder.clearings.push(createBoxField({x, z, yaw, width: length, depth: 3 * RUNWAY_BREADTH * scale}));
  const motion: PathMotion = {type: 'path', points: liftPlan(ends, RUNWAY_HEIGHT * scale), isClosed: false, copyCount: 1, offset: 0.47, gait: 'roll'};
  builder.addMover({type: 'fixture', id: 'airliner'}, motion, scale);
}

/** Paves the ground beside the terminal, and parks airliners between hangars on it. */
export function addAirportApron(builder: WorldBuilder): void {
  const {footprint, object} = builder.placements[0];
  const apron = {...footprint, width: footprint.width * 2.8, depth: footprint.depth * 1.4, cornerRadius: 4};
  builder.coverLand(builder.surfaces.plaza, apron, LIFTS.inlay);
  builder.clearings.push(createBoxField(apron));
  scatterIn(builder.random, growFootprint(apron, -6), 7, point => tryAddOutdoorProp(builder, point, object.scale));
  for (const point of sampleFootprint(apron, 8)) builder.roadways.addDisc(point, 6);
}
