import type {Field} from '@veduta/painter/compose/geometry/fields';
import {createSideField, type Polyline} from '@veduta/painter/compose/geometry/polylines';
import {getFramedHeight} from '@veduta/painter/compose/views/shot';
import type {Side} from '@veduta/painter/compose/views/variation';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {Point2} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {PathMotion} from '@veduta/painter/models/scene/layout';
import {createPoseSampler} from '@veduta/painter/models/scene/moverPoses';
import {NEAR_DISTANCE} from '@veduta/painter/models/scene/viewProjection';

/** Below this fraction of the picture's height, a mover would be cut off by the bottom edge or cover the town's name. */
const FOOTER_FRACTION = 0.08;
/** That of a double-decker bus. */
const MAX_MOVER_SIZE = {height: 3.4, halfLength: 3};
const MIN_BLOCKING_MAGNIFICATION = 4;

/** The ground between the camera and the subject. Its positions are `[across, distance]`, and the light comes from negative `across`. */
export interface Foreground {
  builder: WorldBuilder;
  side: Side;
  /** The distance at which it ends. */
  depth: number;
}

export function toForegroundLine(side: Side, points: readonly Point2[]): Point2[] {
  return points.map(([across, distance]) => [across * side, -distance]);
}

/** Returns the land to the right of `edge`, a line of foreground positions. */
export function createNearBank(edge: Polyline, side: Side): Field {
  const getOffset = createSideField(toForegroundLine(side, edge));
  return (x, z) => -side * getOffset(x, z);
}

/** Returns the magnification of a mover's nearest copy within the still picture. */
export function measureProminence({shot, brief}: WorldBuilder, motion: PathMotion): number {
  const bases = createPoseSampler({motion, scale: 1})(0).map(({x, y, z}) => shot.projection.projectPoint([x, y, z]));
  return Math.max(0, ...bases.filter(({x, y}) => Math.abs(x) < VIEW.width / 2 && y > getFramedHeight(brief.style, FOOTER_FRACTION)).map(({scale}) => scale));
}

/** Tells whether a copy of a mover stands directly in front of the camera in the still picture. */
export function blocksForeground({shot, brief}: WorldBuilder, motion: PathMotion): boolean {
  return createPoseSampler({motion, scale: 1})(0).some(({x, y, z}) => {
    const base = shot.projection.projectPoint([x, y, z]);
    const farZ = z - MAX_MOVER_SIZE.halfLength;
    const showsRoof = farZ < -NEAR_DISTANCE && shot.projection.projectPoint([x, y + MAX_MOVER_SIZE.height, farZ]).y > getFramedHeight(brief.style, 0);
    return base.scale > MIN_BLOCKING_MAGNIFICATION && base.y < getFramedHeight(brief.style, FOOTER_FRACTION) && showsRoof;
  });
}
