import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {getViewHeight, VIEW} from '@veduta/painter/models/scene/camera';
import type {PathMotion} from '@veduta/painter/models/scene/layout';
import {createPoseSampler} from '@veduta/painter/models/scene/moverPoses';
import {NEAR_DISTANCE} from '@veduta/painter/models/scene/viewProjection';

/** Below this view y, a mover would be cut off by the bottom edge or cover the town's name. */
const FOOTER_TOP = getViewHeight(0.1);
/** That of a double-decker bus. */
const MAX_MOVER_SIZE = {height: 3.4, halfLength: 3};
const MIN_BLOCKING_MAGNIFICATION = 4;

/** Tells whether a copy of a mover stands directly in front of the camera in the still picture. */
export function blocksForeground({shot}: WorldBuilder, motion: PathMotion): boolean {
  return createPoseSampler({motion, scale: 1})(0).some(({x, y, z}) => {
    const base = shot.projection.projectPoint([x, y, z]);
    const farZ = z - MAX_MOVER_SIZE.halfLength;
    const showsRoof = farZ < -NEAR_DISTANCE && shot.projection.projectPoint([x, y + MAX_MOVER_SIZE.height, farZ]).y > VIEW.bottom;
    return base.scale > MIN_BLOCKING_MAGNIFICATION && base.y < FOOTER_TOP && showsRoof;
  });
}
