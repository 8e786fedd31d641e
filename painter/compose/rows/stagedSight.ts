import type {RowsDraft} from '@veduta/painter/compose/rows/rowsDraft';
import {measureSilhouette, type Silhouette} from '@veduta/painter/compose/sites/silhouette';
import type {Sight} from '@veduta/painter/compose/town/sights';
import {Builder, DETAIL_LEVELS, getCosine, getSine, type Range, type Site} from '@veduta/painter/models/kit';
import {CAMERAS} from '@veduta/painter/models/scene/camera';
import {mergeMeshes} from '@veduta/painter/models/scene/mergeMeshes';
import {resolveModel} from '@veduta/painter/models/scene/resolveModel';

/** A sight, measured as the frontal camera sees it. */
export interface MeasuredSight extends Sight {
  silhouette: Silhouette;
  /** Degrees by which it tilts towards the camera. */
  pitch: number;
  /** The height of its origin above its front edge, at scale 1. */
  lift: number;
}

/** A sight at its position in the picture. */
export interface StagedSight extends MeasuredSight {
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
  /** The row that it stands on. A backdrop is before the first row and a span after the last. */
  rowIndex: number;
}

/** A frontal view shows whole facades, so less of a building may be hidden than in a diorama. */
const MAX_HIDDEN_FRACTIONS: Record<Site, number> = {ground: 0.07, waterfront: 0.07, span: 0.07, hilltop: 0.2, backdrop: 0.3};

/** From the front, a stadium or a courtyard would show only a wall, so anything this low for its depth is tilted. */
const LOW_SIGHT = {maxHeightPerDepth: 0.62, pitch: 24};

export function measureSight(sight: Sight, yaw: number): MeasuredSight {
  const builder = new Builder({detail: DETAIL_LEVELS.silhouette});
  builder.addModel(resolveModel(sight.reference).model, {kind: 'landmark', seed: sight.seed});
  const mesh = builder.toMesh();
  const silhouette = measureSilhouette(mesh, yaw, CAMERAS.frontal);
  const {z, depth} = silhouette.footprint;
  if (yaw !== 0 || !['ground', 'waterfront'].includes(sight.landmark.site) || silhouette.height > depth * LOW_SIGHT.maxHeightPerDepth)
    return {...sight, silhouette, pitch: 0, lift: 0};
  const {pitch} = LOW_SIGHT;
  const lift = (z + depth / 2) * getSine(pitch);
  return {...sight, silhouette: measureSilhouette(mergeMeshes([{mesh, pose: {y: lift, pitch}}]), yaw, CAMERAS.frontal), pitch, lift};
}

export function getSightExtent({x, scaleX, silhouette}: StagedSight): Range {
  return [x + silhouette.left * scaleX, x + silhouette.right * scaleX];
}

export function areOverlapping(first: Range, second: Range): boolean {
  return first[0] < second[1] && second[0] < first[1];
}

/** Returns the view y of a sight's outline at `viewX`, or -Infinity beside it. */
export function getSightTop({x, y, scaleX, scaleY, silhouette}: StagedSight, viewX: number): number {
  const index = Math.floor((viewX - x) / scaleX - silhouette.left);
  return index >= 0 && index < silhouette.columns.length ? y + silhouette.columns[index].top * scaleY : -Infinity;
}

/** Returns the view y above which nothing should cover a sight. */
export function getProtectedLevel({y, scaleY, silhouette, landmark}: StagedSight): number {
  return y + silhouette.top * scaleY * MAX_HIDDEN_FRACTIONS[landmark.site];
}

/** Returns how high something on row `rowIndex` may reach within `extent` without covering a sight. */
export function getSightCeiling(sights: readonly StagedSight[], rowIndex: number, extent: Range): number {
  return Math.min(...sights.filter(sight => sight.rowIndex <= rowIndex && areOverlapping(getSightExtent(sight), extent)).map(getProtectedLevel));
}

/** A sight that faces the camera is pressed to at most this depth. */
const MAX_RELIEF_DEPTH = 36;

/** Adds a sight in a row of its own. */
export function addStagedSight(draft: RowsDraft, {reference, seed, silhouette, pitch, lift, x, y, scaleX, scaleY}: StagedSight): void {
  const {yaw, footprint} = silhouette;
  const scaleZ = yaw === 0 && pitch === 0 ? Math.min(scaleX, MAX_RELIEF_DEPTH / footprint.depth) : scaleX;
  const thickness = footprint.depth * scaleZ * Math.abs(getCosine(footprint.yaw)) + footprint.width * scaleX * Math.abs(getSine(footprint.yaw));
  draft.objects.push({model: reference, seed, x, y: y + lift * scaleY, z: draft.claimDepth(thickness) - footprint.z * scaleZ, yaw, pitch, scale: [scaleX, scaleY, scaleZ]});
}
