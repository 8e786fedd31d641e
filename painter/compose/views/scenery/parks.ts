import type {Footprint} from '@veduta/painter/compose/geometry/fields';
import {addWalkers, liftToGround, scatterPeople} from '@veduta/painter/compose/views/life/people';
import {tryAddProp} from '@veduta/painter/compose/views/life/props';
import {addPathway} from '@veduta/painter/compose/views/scenery/roads';
import {scatterTrees} from '@veduta/painter/compose/views/scenery/trees';
import {clipPolyline, createRing} from '@veduta/painter/compose/views/world/lines';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {Point2} from '@veduta/painter/models/kit';

/** Adds a pond, or a skating rink in a frost, if it fits on the land. Returns whether it did. */
export function tryAddPond(builder: WorldBuilder, center: Point2, radius: number): boolean {
  const {activity, palette} = builder.town;
  if (!builder.isOnLand(center, radius)) return false;
  const model = {type: 'structure', id: activity.isFreezing ? 'iceRink' : 'pond', width: 2 * radius, height: 1, depth: 2 * radius, color: palette.sand} as const;
  builder.addObject(model, center, {y: builder.getHeight(...center) + LIFTS.lawn});
  builder.obstacles.addDisc(center, radius);
  return true;
}

/** Lays out a round park with a pond, a ring path and a belt of trees. */
export function addRoundPark(builder: WorldBuilder, park: Footprint): void {
  const {surfaces} = builder;
  const center: Point2 = [park.x, park.z];
  const radius = park.width / 2;
  builder.addPatch(surfaces.lawn, park, LIFTS.lawn);
  tryAddPond(builder, center, radius / 2);
  for (const path of clipPolyline(createRing(center, radius * 0.6), 2, point => builder.isOnLand(point, 1))) {
    addWalkers(builder, path, 1);
    addPathway(builder, path, 2.4, surfaces.plaza);
  }
  scatterTrees(builder, park, radius ** 2 / 26, [2.8, 4.4]);
  scatterPeople(builder, park, radius / 2);
}

/** Adds a fountain of `scale` within rings of inlaid paving, and people who walk around it. */
export function addFountainCourt(builder: WorldBuilder, center: Point2, scale: number): void {
  const {surfaces} = builder;
  if (!tryAddProp(builder, 'fountain', center, {scale})) return;
  for (const radius of [3.6, 6, 8.4, 10.8, 13.2]) {
    const arcs = clipPolyline(createRing(center, radius * scale), 0.8, point => builder.isOnLand(point, 1));
    for (const arc of arcs) builder.addStrip(arc, {surface: surfaces.setts, width: 0.6 * scale, lift: LIFTS.inlay});
  }
  const points = liftToGround(builder, createRing(center, 4.8 * scale).slice(1));
  if (!builder.isOnLand(center, 5 * scale)) return;
  builder.addMover({type: 'prop', id: builder.town.activity.pedestrian}, {type: 'path', points, isClosed: true, copyCount: Math.round(4 * scale), offset: 0.3, gait: 'walk'}, 0.85);
  for (const [x, , z] of points) builder.roadways.addDisc([x, z], 0.4);
}
