import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {Range} from '@veduta/painter/models/kit';
import {getViewHeight} from '@veduta/painter/models/scene/camera';
import type {PathMotion} from '@veduta/painter/models/scene/layout';
import {createPoseSampler} from '@veduta/painter/models/scene/moverPoses';

/** The fractions of the picture's height between which a mover would be cut off by the bottom edge or cover the town's name. */
const FOOTER_BAND: Range = [-0.45, 0.1];
const MIN_BLOCKING_MAGNIFICATION = 4;

/** Tells whether a copy of a mover stands directly in front of the camera in the still picture. */
export function blocksForeground({shot}: WorldBuilder, motion: PathMotion): boolean {
  const [bottom, top] = FOOTER_BAND.map(getViewHeight);
  return createPoseSampler({motion, scale: 1})(0).some(({x, y, z}) => {
    const view = shot.projection.projectPoint([x, y, z]);
    return view.scale > MIN_BLOCKING_MAGNIFICATION && view.y > bottom && view.y < top;
  });
}
