import {listLatestScenes, type GalleryScene} from '@veduta/app/scenes/rules/gallery';

export const MAX_RETAINED_BYTE_COUNT = 1_000_000_000;
/** An allowance for each scene's preview, whose size the server does not report. */
export const PREVIEW_BYTE_COUNT = 150_000;

const getByteCount = (scene: {originalByteCount: number}) => scene.originalByteCount + PREVIEW_BYTE_COUNT;

/**
 * Selects the scenes whose original and preview stay on the phone: each city's latest, then the most recently opened that fit the limit.
 * `openedAtMs` is keyed by scene id. A scene that was never opened counts from when it was made.
 */
export function selectRetainedScenes<Item extends GalleryScene & {originalByteCount: number}>(scenes: Item[], openedAtMs: Record<string, number>): Item[] {
  const latestScenes = new Set(listLatestScenes(scenes));
  const otherScenes = scenes
    .filter(scene => !latestScenes.has(scene))
    .map(scene => ({scene, usedAtMs: openedAtMs[scene.id] ?? Date.parse(scene.createdAt)}))
    .sort((first, second) => second.usedAtMs - first.usedAtMs);

  const retainedScenes = [...latestScenes];
  let byteCount = retainedScenes.reduce((sum, scene) => sum + getByteCount(scene), 0);
  for (const {scene} of otherScenes) {
    byteCount += getByteCount(scene);
    if (byteCount > MAX_RETAINED_BYTE_COUNT) {
      break;
    }
    retainedScenes.push(scene);
  }
  return retainedScenes;
}
