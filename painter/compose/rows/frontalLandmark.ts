import {measureSilhouette, type Silhouette} from '@veduta/painter/compose/sites/silhouette';
import type {LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import {Builder, DETAIL_LEVELS, getSine, type Mesh} from '@veduta/painter/models/kit';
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
  /** The mean luminance of its front, from 0 to 1. */
  lightness: number;
}

/** From the front, a stadium or a courtyard would show only a wall, so anything this low for its depth is tilted. */
const LOW_LANDMARK = {maxHeightPerDepth: 0.45, pitch: 18};

/** For landmarks that are known by their plan, such as a curve or a basin. */
export const LANDMARK_PITCHES: Partial<Record<string, number>> = {'athens/panathenaicStadium': 14, 'marrakesh/menara': 14, 'saoPaulo/copan': 24, 'toronto/cityHall': 20};

function isLow({landmark}: LandmarkInstance, {yaw, height, footprint}: Silhouette): boolean {
  return yaw === 0 && ['ground', 'waterfront'].includes(landmark.site) && height <= footprint.depth * LOW_LANDMARK.maxHeightPerDepth;
}

/** Weights each triangle that faces +z by its area in the picture plane. */
function measureLightness({positions, colors, indices}: Mesh): number {
  let [totalArea, totalLuminance] = [0, 0];
  for (let corner = 0; corner < indices.length; corner += 3) {
    const [first, second, third] = [indices[corner] * 3, indices[corner + 1] * 3, indices[corner + 2] * 3];
    const signedArea =
      (positions[second] - positions[first]) * (positions[third + 1] - positions[first + 1]) -
      (positions[second + 1] - positions[first + 1]) * (positions[third] - positions[first]);
    if (signedArea <= 0) continue;
    const offset = indices[corner] * 4;
    totalArea += signedArea;
    totalLuminance += (signedArea * (0.3 * colors[offset] + 0.55 * colors[offset + 1] + 0.15 * colors[offset + 2])) / 255;
  }
  return totalArea > 0 ? totalLuminance / totalArea : 0.5;
}

export function measureFromFront(instance: LandmarkInstance, yaw: number): FrontalLandmark {
  const builder = new Builder({detail: DETAIL_LEVELS.silhouette});
  builder.addModel(resolveModel(instance.reference).model, {kind: 'landmark', seed: instance.seed});
  const mesh = builder.toMesh();
  const silhouette = measureSilhouette(mesh, yaw, CAMERAS.frontal);
  const pitch = LANDMARK_PITCHES[instance.reference.id] ?? (isLow(instance, silhouette) ? LOW_LANDMARK.pitch : 0);
  const lightness = measureLightness(mesh);
  if (pitch === 0) return {...instance, silhouette, pitch, lift: 0, lightness};

  const lift = (silhouette.footprint.z + silhouette.footprint.depth / 2) * getSine(pitch);
  return {...instance, silhouette: measureSilhouette(mergeMeshes([{mesh, pose: {y: lift, pitch}}]), yaw, CAMERAS.frontal), pitch, lift, lightness};
}
