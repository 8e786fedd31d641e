import {LAND, PLINTH} from '@veduta/painter/models/ground/dimensions';
import {getCosine, getSine} from '@veduta/painter/models/kit';
import type {Camera} from '@veduta/painter/models/scene/camera';

const STRAIGHT_HALF_LENGTH = LAND.size / 2 - LAND.cornerRadius;
/** In view units. A name stays to the right of it, so that a wallpaper and a video's zoom keep it. */
const MIN_NAME_VIEW_X = -58;

/** The scene z of the face that carries the town's name. */
export const PLINTH_FACE_Z = LAND.size / 2 + PLINTH.overhang;

/** Returns the scene x of both ends of the plinth's straight front face, less the part that a zoomed `camera` cuts off. */
export function getNameSpan({azimuth, viewport}: Camera): {left: number; right: number} {
  const visibleLeft = viewport && viewport.zoom > 1 ? (MIN_NAME_VIEW_X / viewport.zoom + viewport.x + PLINTH_FACE_Z * getSine(azimuth)) / getCosine(azimuth) : -Infinity;
  return {left: Math.max(-STRAIGHT_HALF_LENGTH, visibleLeft), right: STRAIGHT_HALF_LENGTH};
}
