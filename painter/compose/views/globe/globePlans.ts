import type {DestinationKind} from '@veduta/domain/place';
import type {Town} from '@veduta/painter/compose/town/town';
import {tryAddProp} from '@veduta/painter/compose/views/life/props';
import {addRunwayStrip, tryAddOutdoorProp} from '@veduta/painter/compose/views/scenery/openLand';
import {addFountainCourt} from '@veduta/painter/compose/views/scenery/parks';
import {addRoad} from '@veduta/painter/compose/views/scenery/roads';
import type {Side, ViewPlan} from '@veduta/painter/compose/views/variation';
import {hasWater} from '@veduta/painter/compose/views/world/geography';
import {listStations} from '@veduta/painter/compose/views/world/lines';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {createEllipse, getCosine, getSine, interpolate, liftPlan, movePolygon, type Point2, sampleRange} from '@veduta/painter/models/kit';

export interface GlobePlan extends ViewPlan {
  /** Water fills the front of the disc. */
  hasHarbor?: boolean;
  /** Houses stand on the rim beyond this angle from the front. */
  openAngle: number;
  treeCount: number;
  isPaved: boolean;
  addForeground: (builder: WorldBuilder, radius: number, side: Side) => void;
}

/** Returns an arc around the disc's center. Its angles count from the front towards +x. */
export function createRimArc(radius: number, from: number, to: number): Point2[] {
  return sampleRange(40, (fraction): Point2 => [radius * getSine(interpolate(from, to, fraction)), radius * getCosine(interpolate(from, to, fraction))]);
}

function addRingRoad(builder: WorldBuilder, radius: number): void {
  addRoad(builder, createRimArc(radius - 6.5, -75, 75), 4.4);
}

function addFair(builder: WorldBuilder, radius: number, side: Side): void {
  if (!builder.placements[0].landmark.isSacred) tryAddProp(builder, 'carousel', [side * 14, radius - 12]);
  for (const {point} of listStations(createRimArc(radius - 7, -56, 56), 4.6)) tryAddProp(builder, 'marketStall', point, {yaw: point[0], scale: 1.15});
}

function addPond(builder: WorldBuilder, radius: number, side: Side): void {
  const {activity, palette} = builder.town;
  const center: Point2 = [side * 4, radius - 10];
  if (!builder.isOnLand(center, 5)) return;
  const isFrozen = activity.isFreezing || activity.isSnowing;
  builder.addObject({type: 'structure', id: isFrozen ? 'iceRink' : 'pond', width: 22, height: 1, depth: 11, color: palette.sand}, center, {y: LIFTS.plaza});
  for (const x of [-6, 0, 6]) builder.obstacles.addDisc([center[0] + x, center[1]], 5.5);
  if (!isFrozen) return;
  const points = liftPlan(movePolygon(createEllipse(16, 6.5), ...center), 0.25);
  for (const offset of [0, 0.4]) builder.addMover({type: 'prop', id: 'skater'}, {type: 'path', points, isClosed: true, copyCount: 2, offset, gait: 'roll'}, 1.2);
}

function addCourt(builder: WorldBuilder, radius: number, side: Side): void {
  addFountainCourt(builder, [side * 7, radius - 11], 1.15);
}

const GLOBE_PLANS: readonly GlobePlan[] = [
  {id: 'crescent', openAngle: 66, treeCount: 14, isPaved: true, addForeground: addRingRoad},
  {id: 'park', openAngle: 125, treeCount: 44, isPaved: false, addForeground: addPond},
  {id: 'harbor', isSuitable: hasWater, hasHarbor: true, openAngle: 76, treeCount: 12, isPaved: true, addForeground: addCourt},
  {id: 'fair', openAngle: 62, treeCount: 8, isPaved: true, addForeground: addFair},
  {id: 'green', openAngle: 92, treeCount: 26, isPaved: false, addForeground: addCourt},
];

function addWildlife(builder: WorldBuilder, radius: number): void {
  for (const {point} of listStations(createRimArc(radius - 7, -60, 60), 6)) tryAddOutdoorProp(builder, point);
}

function addAirfield(builder: WorldBuilder, radius: number): void {
  addRunwayStrip(builder, [0, radius * 0.66], {length: radius * 1.15, yaw: 0, scale: 0.7});
}

const PLANS_BY_KIND: Partial<Record<DestinationKind, readonly GlobePlan[]>> = {
  park: [{id: 'wilderness', openAngle: 70, treeCount: 44, isPaved: false, addForeground: addWildlife}],
  airport: [{id: 'airfield', openAngle: 90, treeCount: 0, isPaved: false, addForeground: addAirfield}],
  island: GLOBE_PLANS.filter(({hasHarbor}) => hasHarbor),
};

export function listGlobePlans({kind}: Town): readonly GlobePlan[] {
  return (kind && PLANS_BY_KIND[kind]) ?? GLOBE_PLANS;
}
