import {getRelease1Crops} from '@veduta/domain/framing';
import type {Scene} from '@veduta/domain/scene';
import type {FileLinks} from '@veduta/server/files/fileLinks';
import {getFileKey} from '@veduta/server/files/fileStore';
import type {SceneSummary} from '@veduta/server/scenes/sceneStore';

export function buildSceneResponse(scene: SceneSummary, fileLinks: FileLinks): Scene {
  const isDone = scene.status === 'done';
  return {
    id: scene.id,
    kind: scene.kind,
    parentSceneId: scene.parentSceneId,
    parentCreatedAt: scene.parentLocalTime,
    status: scene.status,
    failureReason: scene.failureReason,
    place: scene.place,
    style: scene.style,
    view: scene.view,
    quality: scene.quality,
    weather: scene.weather,
    event: scene.event,
    prompt: scene.prompt,
    landmarks: scene.landmarks,
    landmarkIds: scene.landmarkIds,
    frameCount: scene.frameCount,
    recap: scene.recapSummary,
    isFavorite: scene.isFavorite,
    costCredits: scene.costCredits,
    expectedWaitSeconds: scene.expectedWaitSeconds,
    createdAt: scene.localTime,
    remoteKey: isDone ? getFileKey(scene, 'original') : null,
    files: isDone ? fileLinks.createLinks(scene) : null,
    originalByteCount: scene.originalByteCount,
    inks: scene.inks,
    crops: isDone ? (scene.crops ?? getRelease1Crops(scene)) : null,
    durationSeconds: scene.durationSeconds,
  };
}
