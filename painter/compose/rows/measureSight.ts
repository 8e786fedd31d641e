import {measureSilhouette, type Silhouette} from '@veduta/painter/compose/sites/silhouette';
import type {Sight} from '@veduta/painter/compose/town/sights';
import {Builder, DETAIL_LEVELS, getSine} from '@veduta/painter/models/kit';
import {CAMERAS} from '@veduta/painter/models/scene/camera';
import type {LayoutObject} from '@veduta/painter/models/scene/layout';
import {mergeMeshes} from '@veduta/painter/models/scene/mergeMeshes';
import {resolveModel} from '@veduta/painter/models/scene/resolveModel';

/** A sight, measured as the frontal camera sees it. */
export interface MeasuredSight extends Sight {
  silhouette: Silhouette;
  /** The rotation that tips it towards the camera, if any. */
  tilt?: Pick<LayoutObject, 'pitch' | 'roll'>;
  /** The height of its origin above its front edge, at scale 1. */
  lift: number;
}

interface RaisedView {
  /** In degrees. */
  elevation: number;
  isSideOn?: boolean;
}

/** From the front, a stadium or a courtyard would show only a wall, so anything this low for its depth is seen from above. */
const LOW_SIGHT = {maxHeightPerDepth: 0.62, elevation: 24};
const SIDE_ON_YAW = 90;

/** Landmarks that are known by their plan, such as a curve or a basin. */
export const RAISED_VIEWS: Partial<Record<string, RaisedView>> = {
  'athens/panathenaicStadium': {elevation: 38, isSideOn: true},
  'marrakesh/menara': {elevation: 22},
  'saoPaulo/copan': {elevation: 24},
  'toronto/cityHall': {elevation: 20},
};

function isLow({landmark}: Sight, {yaw, height, footprint}: Silhouette): boolean {
  return yaw === 0 && ['ground', 'waterfront'].includes(landmark.site) && height <= footprint.depth * LOW_SIGHT.maxHeightPerDepth;
}

export function measureSight(sight: Sight, frontYaw: number): MeasuredSight {
  const builder = new Builder({detail: DETAIL_LEVELS.silhouette});
  builder.addModel(resolveModel(sight.reference).model, {kind: 'landmark', seed: sight.seed});
  const mesh = builder.toMesh();
  const view = RAISED_VIEWS[sight.reference.id];
  const yaw = view?.isSideOn ? SIDE_ON_YAW : frontYaw;
  const silhouette = measureSilhouette(mesh, yaw, CAMERAS.frontal);
  if (!view && !isLow(sight, silhouette)) return {...sight, silhouette, lift: 0};

  const {elevation} = view ?? LOW_SIGHT;
  const tilt = view?.isSideOn ? {roll: elevation} : {pitch: elevation};
  const lift = (silhouette.footprint.z + silhouette.footprint.depth / 2) * getSine(elevation);
  return {...sight, silhouette: measureSilhouette(mergeMeshes([{mesh, pose: {y: lift, ...tilt}}]), yaw, CAMERAS.frontal), tilt, lift};
}
