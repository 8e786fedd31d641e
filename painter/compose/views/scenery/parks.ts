import {createDisc, type Footprint} from '@veduta/painter/compose/geometry/fields';
import {addWalkers, liftToGround, scatterPeople} from '@veduta/painter/compose/views/life/people';
import {tryAddProp} from '@veduta/painter/compose/views/life/props';
import {addPathway} from '@veduta/painter/compose/views/scenery/roads';
import {scatterTrees} from '@veduta/painter/compose/views/scenery/trees';
import {clipPolyline, createRing} from '@veduta/painter/compose/views/world/lines';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {createCircle, listPoints, type Point2} from '@veduta/painter/models/kit';

/** Lays out a round park with a fountain, paths that lead to it and a dense wood. */
export function addRoundPark(builder: WorldBuilder, park: Footprint): void {
  const {surfaces} = builder;
  const center: Point2 = [park.x, park.z];
  const radius = park.width / 2;
  builder.addPatch(surfaces.lawn, park, LIFTS.lawn);
  builder.addPatch(surfaces.plaza, createDisc(...center, radius * 0.24), LIFTS.plaza);
  tryAddProp(builder, 'fountain', center, {scale: radius / 16});
  for (const [x, z] of createCircle(radius, 6)) {
    const spoke = listPoints([park.x + x * 0.2, park.z + z * 0.2], [park.x + x, park.z + z]);
    for (const path of clipPolyline(spoke, 2, point => builder.isOnLand(point, 1))) addPathway(builder, path, 2.4, surfaces.plaza);
  }
  for (const path of clipPolyline(createRing(center, radius * 0.6), 2, point => builder.isOnLand(point, 1))) {
    addWalkers(builder, path, 1);
    addPathway(builder, path, 2.4, surfaces.plaza);
  }
  scatterTrees(builder, park, radius ** 2 / 13, [2.8, 4.4]);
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
