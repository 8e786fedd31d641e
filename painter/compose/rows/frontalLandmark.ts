import {measureSilhouette, type Silhouette} from '@veduta/painter/compose/sites/silhouette';
import type {LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import {Builder, DETAIL_LEVELS, getSine} from '@veduta/painter/models/kit';
import {CAMERAS} from '@veduta/painter/models/scene/camera';
import {mergeMeshes} from '@veduta/painter/models/scene/mergeMeshes';
import {resolveModel} from '@veduta/painter/models/scene/resolveModel';

/** A landmark, measured as the frontal camera sees it. */
export interface FrontalLandmark extends LandmarkInstance {
  silhouette: Silhouette;
  /** Degrees by which it tilts towards the camera. */
  pitch: number;
  /** The height of its origin above its front edge, at scale 1. */
  lift: number;
}

/** From the front, a stadium or a courtyard would show only a wall, so anything this low for its depth is tilted. */
const LOW_LANDMARK = {maxHeightPerDepth: 0.45, pitch: 18};

/** For landmarks that are known by their plan, such as a curve or a basin. */
export const LANDMARK_PITCHES: Partial<Record<string, number>> = {'athens/panathenaicStadium': 14, 'marrakesh/menara': 14, 'saoPaulo/copan': 24, 'toronto/cityHall': 20};

function isLow({landmark}: LandmarkInstance, {yaw, height, footprint}: Silhouette): boolean {
  return yaw === 0 && ['ground', 'waterfront'].includes(landmark.site) && height <= footprint.depth * LOW_LANDMARK.maxHeightPerDepth;
}

export function measureFromFront(instance: LandmarkInstance, yaw: number): FrontalLandmark {
  const builder = new Builder({detail: DETAIL_LEVELS.silhouette});
  builder.addModel(resolveModel(instance.reference).model, {kind: 'landmark', seed: instance.seed});
  const mesh = builder.toMesh();
  const silhouette = measureSilhouette(mesh, yaw, CAMERAS.frontal);
  const pitch = LANDMARK_PITCHES[instance.reference.id] ?? (isLow(instance, silhouette) ? LOW_LANDMARK.pitch : 0);
  if (pitch === 0) return {...instance, silhouette, pitch, lift: 0};

  const lift = (silhouette.footprint.z + silhouette.footprint.depth / 2) * getSine(pitch);
  return {...instance, silhouette: measureSilhouette(mergeMeshes([{mesh, pose: {y: lift, pitch}}]), yaw, CAMERAS.frontal), pitch, lift};
}
