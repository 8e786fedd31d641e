import {DEFAULT_CROPS, getTownCrops, type SceneCrops} from '@veduta/domain/framing';
import type {Scene} from '@veduta/domain/scene';
import type {FileLinks} from '@veduta/server/files/fileLinks';
import {getFileKey} from '@veduta/server/files/fileStore';
import type {SceneSummary} from '@veduta/server/scenes/sceneStore';

function getRelease1Crops({kind, style}: SceneSummary): SceneCrops {
  return kind === 'recap' ? DEFAULT_CROPS : getTownCrops(style);
}

export function buildSceneResponse(scene: SceneSummary, fileLinks: FileLinks): Scene {
  const isDone = scene.status === 'done';
  return {
    id: scene.id,
    kind: scene.kind,
    parentSceneId: scene.parentSceneId,
    status: scene.status,
    failureReason: scene.failureReason,
    place: scene.place,
    style: scene.style,
    quality: scene.quality,
    weather: scene.weather,
    prompt: scene.prompt,
    landmarks: scene.landmarks,
    frameCount: scene.frameCount,
    costCredits: scene.costCredits,
    createdAt: scene.localTime,
    remoteKey: isDone ? getFileKey(scene, 'original') : null,
    files: isDone ? fileLinks.createLinks(scene) : null,
    originalByteCount: scene.originalByteCount,
    inks: scene.inks,
    crops: isDone ? (scene.crops ?? getRelease1Crops(scene)) : null,
    durationSeconds: scene.durationSeconds,
  };
}
