import type {FrontalLandmark} from '@veduta/painter/compose/rows/frontalLandmark';
import {type RowsBuilder, sampleCrest} from '@veduta/painter/compose/rows/rowsBuilder';
import type {LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import {getCosine, getSine, isBridge, type Range, type Site} from '@veduta/painter/models/kit';

/** A landmark at its position in the picture. */
export interface StagedLandmark extends FrontalLandmark {
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
  /** The row that it stands on. A backdrop is before the first row and a span after the last. */
  rowIndex: number;
}

/** A frontal view shows whole facades, so less of a building may be hidden than in a diorama. */
const MAX_HIDDEN_FRACTIONS: Record<Site, number> = {ground: 0.07, waterfront: 0.07, island: 0.07, span: 0.07, gorge: 0.07, hilltop: 0.2, backdrop: 0.3};

/** In view units. */
const OVERLAP_STEP = 2;
/** A landmark that ends less than this far below another's foot reads as part of it. */
const MIN_VERTICAL_GAP = 4;

/** In every view but `town`, landmarks reach up to this view y, just below the app's text. */
export const MAX_LANDMARK_TOP = 108;

export function standsInWater({landmark}: LandmarkInstance): boolean {
  return isBridge(landmark) || landmark.site === 'island';
}

export function standsOnLand(instance: LandmarkInstance): boolean {
  return !standsInWater(instance) && instance.landmark.site !== 'backdrop';
}

export function getLandmarkExtent({x, scaleX, silhouette}: StagedLandmark): Range {
  return [x + silhouette.left * scaleX, x + silhouette.right * scaleX];
}

function getLandmarkArea({scaleX, scaleY, silhouette}: StagedLandmark): number {
  return silhouette.area * scaleX * scaleY;
}

export function areOverlapping(first: Range, second: Range): boolean {
  return first[0] < second[1] && second[0] < first[1];
}

/** Returns the view y of a landmark's outline at `viewX`, or -Infinity beside it. */
export function getLandmarkTop({x, y, scaleX, scaleY, silhouette}: StagedLandmark, viewX: number): number {
  const index = Math.floor((viewX - x) / scaleX - silhouette.left);
  return index >= 0 && index < silhouette.columns.length ? y + silhouette.columns[index].top * scaleY : -Infinity;
}

/** Houses and trees in the rows behind a landmark keep this far from its outline. */
const OUTLINE_MARGIN = 1.5;

/** Whether something that stands at `level` within `extent` would blur a landmark's outline with its windows or leaves. */
export function isBehindOutline(instance: StagedLandmark, [left, right]: Range, level: number): boolean {
  return Math.max(...sampleCrest(x => getLandmarkTop(instance, x), [left - OUTLINE_MARGIN, right + OUTLINE_MARGIN])) > level + 2;
}

/** Returns the view y above which nothing should cover a landmark. */
export function getProtectedLevel({y, scaleY, silhouette, landmark}: StagedLandmark): number {
  return y + silhouette.top * scaleY * MAX_HIDDEN_FRACTIONS[landmark.site];
}

/** Returns how high something on row `rowIndex` may reach within `extent` without covering a landmark. */
export function getLandmarkCeiling(landmarks: readonly StagedLandmark[], rowIndex: number, extent: Range): number {
  return Math.min(...landmarks.filter(instance => instance.rowIndex <= rowIndex && areOverlapping(getLandmarkExtent(instance), extent)).map(getProtectedLevel));
}

/** Houses behind a landmark reach `fraction` of its height. Beside it they may rise by `slope` per view unit. */
const CLEARING = {fraction: 0.15, slope: 1.5};

/** Returns how high a house that stands at `level` within `extent` may reach without blurring the outline of a landmark in front of it. */
export function getClearingCeiling(landmarks: readonly StagedLandmark[], level: number, extent: Range): number {
  const ceilings = landmarks.map(instance => {
    const [left, right] = getLandmarkExtent(instance);
    const height = instance.silhouette.top * instance.scaleY;
    const gap = Math.max(0, left - extent[1], extent[0] - right);
    return instance.y + height < level ? Infinity : Math.max(level, instance.y + height * CLEARING.fraction) + gap * CLEARING.slope;
  });
  return Math.min(...ceilings);
}

/** Returns the area that the outlines of two landmarks share, as a fraction of the smaller one. */
export function getOverlapFraction(first: StagedLandmark, second: StagedLandmark): number {
  const [firstExtent, secondExtent] = [getLandmarkExtent(first), getLandmarkExtent(second)];
  const bottom = Math.max(first.y, second.y) - MIN_VERTICAL_GAP;
  let sharedArea = 0;
  for (let x = Math.max(firstExtent[0], secondExtent[0]) + OVERLAP_STEP / 2; x < Math.min(firstExtent[1], secondExtent[1]); x += OVERLAP_STEP) {
    sharedArea += OVERLAP_STEP * Math.max(0, Math.min(getLandmarkTop(first, x), getLandmarkTop(second, x)) - bottom);
  }
  return sharedArea / Math.min(getLandmarkArea(first), getLandmarkArea(second));
}

/** A landmark that faces the camera is pressed to at most this depth. */
const MAX_RELIEF_DEPTH = 36;

/** Adds a landmark in a row of its own. */
export function addStagedLandmark(builder: RowsBuilder, {reference, seed, silhouette, pitch, lift, x, y, scaleX, scaleY}: StagedLandmark): void {
  const {yaw, footprint} = silhouette;
  const scaleZ = yaw === 0 && pitch === 0 ? Math.min(scaleX, MAX_RELIEF_DEPTH / footprint.depth) : scaleX;
  const thickness = footprint.depth * scaleZ * Math.abs(getCosine(footprint.yaw)) + footprint.width * scaleX * Math.abs(getSine(footprint.yaw));
  builder.objects.push({model: reference, seed, x, y: y + lift * scaleY, z: builder.claimDepth(thickness) - footprint.z * scaleZ, yaw, pitch, scale: [scaleX, scaleY, scaleZ]});
}
