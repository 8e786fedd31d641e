import {createBoxField, type Field, type Footprint} from '@veduta/painter/compose/geometry/fields';
import type {Projection} from '@veduta/painter/compose/geometry/projection';
import type {Silhouette, SilhouetteColumn} from '@veduta/painter/compose/sites/silhouette';
import type {MeasuredLandmark} from '@veduta/painter/compose/sites/subjects';

export interface SubjectPose {
  silhouette: Silhouette;
  x: number;
  y: number;
  z: number;
  scale: number;
}

/** A subject at a position, with that position in view coordinates. */
export interface Placement extends SubjectPose {
  subject: MeasuredLandmark;
  footprint: Required<Footprint>;
  /** The signed distance from `footprint`. */
  getDistance: Field;
  viewX: number;
  viewY: number;
  groundDepth: number;
}

export function createPlacement(subject: MeasuredLandmark, {silhouette, x, y, z, scale}: SubjectPose, {getViewX, getViewY, getGroundDepth}: Projection): Placement {
  const unscaled = silhouette.footprint;
  const footprint = {
    x: x + unscaled.x * scale,
    z: z + unscaled.z * scale,
    width: unscaled.width * scale,
    depth: unscaled.depth * scale,
    yaw: unscaled.yaw,
    cornerRadius: unscaled.cornerRadius * scale,
  };
  return {
    subject,
    silhouette,
    x,
    y,
    z,
    scale,
    footprint,
    getDistance: createBoxField(footprint),
    viewX: getViewX(x, z),
    viewY: getViewY(x, y, z),
    groundDepth: getGroundDepth(x, z),
  };
}

/** Returns what a placed subject covers at `viewX`, in view coordinates, or undefined where it covers nothing. */
export function getColumnAt(placement: Placement, viewX: number): SilhouetteColumn | undefined {
  const {silhouette, scale, viewY} = placement;
  const index = Math.floor((viewX - placement.viewX) / scale - silhouette.left);
  if (index < 0 || index >= silhouette.columns.length) return undefined;
  const {bottom, top, groundDepth} = silhouette.columns[index];
  return bottom > top ? undefined : {bottom: viewY + bottom * scale, top: viewY + top * scale, groundDepth: placement.groundDepth + groundDepth * scale};
}

/** Returns the fraction of `target`'s area in the picture that `occluder` covers from in front. */
export function getHiddenFraction(target: Placement, occluder: Placement): number {
  const step = 2;
  const left = Math.max(target.viewX + target.silhouette.left * target.scale, occluder.viewX + occluder.silhouette.left * occluder.scale);
  const right = Math.min(target.viewX + target.silhouette.right * target.scale, occluder.viewX + occluder.silhouette.right * occluder.scale);
  let hiddenArea = 0;
  for (let viewX = left + step / 2; viewX < right; viewX += step) {
    const behind = getColumnAt(target, viewX);
    const inFront = getColumnAt(occluder, viewX);
    if (behind && inFront && inFront.groundDepth > behind.groundDepth)
      hiddenArea += step * Math.max(0, Math.min(behind.top, inFront.top) - Math.max(behind.bottom, inFront.bottom));
  }
  return hiddenArea / (target.silhouette.area * target.scale ** 2);
}
