import {toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import type {LandmarkPlacement} from '@veduta/painter/compose/views/landmarks/placement';
import type {Channel} from '@veduta/painter/compose/views/world/geography';
import {isBridge, listPoints, type Point3, smoothCurve, type SpanLandmark, toRadians} from '@veduta/painter/models/kit';

const MIN_APPROACH_HALF_WIDTH = 42;

export function getSpanLength({length}: SpanLandmark): number {
  return (length[0] + length[1]) / 2;
}

/**
 * Returns the waterway that a lone landmark needs: under a bridge, around an island, or else along its front at a distance of `setback`.
 * `flare` widens a bridge's waterway on both sides of it, which makes a river a strait.
 */
export function createSiteChannel({landmark, footprint, object}: LandmarkPlacement, {width, setback, flare}: {width: number; setback: number; flare: number}): Channel {
  const toChannel = (...points: Point3[]): Channel => smoothCurve(points.map(([x, z, halfWidth]): Point3 => [...toPlanPoint(footprint, x, z), halfWidth]));
  if (isBridge(landmark)) {
    const half = (getSpanLength(landmark) * object.scale) / 2;
    const bend = Math.sign(object.yaw);
    // Before the bridge, the water turns towards the camera.
    const slant = -Math.tan(toRadians(object.yaw));
    const nearHalf = Math.max(half * 1.15, MIN_APPROACH_HALF_WIDTH);
    const approach = listPoints([190 * slant, 190, nearHalf], [75 * slant, 75, nearHalf], [6 * slant, 24, half]);
    return toChannel(...approach, [0, 0, half], [0, -30, half], [0, -90, half * Math.sqrt(flare)], [bend * 50, -260, half * flare], [bend * 300, -600, half * flare ** 2]);
  }
  const half = landmark.site === 'island' ? footprint.depth / 2 + width * 0.8 : width / 2;
  const center = landmark.site === 'island' ? width / 4 : footprint.depth / 2 + setback + half;
  return toChannel([-600, center - 130, half], [-250, center - 20, half], [-80, center, half], [80, center, half], [250, center - 20, half], [600, center - 130, half]);
}
