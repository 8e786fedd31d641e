import {listLatestScenes, type GalleryScene} from '@veduta/domain/gallery';

export const MAX_ORIGINALS_BYTE_COUNT = 1_000_000_000;

/**
 * Selects the scenes whose full-size files stay on the phone: each city's latest, then the most recently opened that fit the limit.
 * `openedAtMs` is keyed by scene id. A scene that was never opened counts from when it was made.
 */
export function selectRetainedScenes<Item extends GalleryScene & {originalByteCount: number}>(scenes: Item[], openedAtMs: Record<string, number>): Item[] {
  const latestScenes = new Set(listLatestScenes(scenes));
  const otherScenes = scenes
    .filter(scene => !latestScenes.has(scene))
    .map(scene => ({scene, usedAtMs: openedAtMs[scene.id] ?? Date.parse(scene.createdAt)}))
    .sort((first, second) => second.usedAtMs - first.usedAtMs);

  const retainedScenes = [...latestScenes];
  let byteCount = retainedScenes.reduce((sum, scene) => sum + scene.originalByteCount, 0);
  for (const {scene} of otherScenes) {
    byteCount += scene.originalByteCount;
    if (byteCount > MAX_ORIGINALS_BYTE_COUNT) {
      break;
    }
    retainedScenes.push(scene);
  }
  return retainedScenes;
}
