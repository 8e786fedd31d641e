import {listLatestScenes, type GalleryScene} from '@veduta/app/scenes/rules/gallery';

export const MAX_RETAINED_BYTE_COUNT = 1_000_000_000;
/** An allowance for each scene's preview, whose size the server does not report. */
export const PREVIEW_BYTE_COUNT = 150_000;
/** Older scenes download when they are opened, so that a Restore does not fetch a gigabyte unasked. */
const PREFETCHED_SCENE_COUNT = 20;

type StoredScene = GalleryScene & {originalByteCount: number; isLocalOnly: boolean};

const getByteCount = (scene: StoredScene) => scene.originalByteCount + PREVIEW_BYTE_COUNT;

/**
 * Selects the scenes whose original and preview stay on the phone: each city's latest, then the most recently opened that fit the limit.
 * A local-only scene always stays, outside the limit.
 * `openedAtMs` is keyed by scene id. A scene that was never opened counts from when it was made.
 */
export function selectRetainedScenes<Item extends StoredScene>(scenes: Item[], openedAtMs: Record<string, number>): Item[] {
  const serverScenes = scenes.filter(scene => !scene.isLocalOnly);
  const latestScenes = new Set(listLatestScenes(serverScenes));
  const otherScenes = serverScenes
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
  return [...retainedScenes, ...scenes.filter(scene => scene.isLocalOnly)];
}

/** Selects the retained scenes that are downloaded before they are opened: the newest, and each city's latest. */
export function selectPrefetchedScenes<Item extends StoredScene>(scenes: Item[], openedAtMs: Record<string, number>): Item[] {
  const retainedScenes = new Set(selectRetainedScenes(scenes, openedAtMs));
  const recentScenes = new Set([...scenes.slice(0, PREFETCHED_SCENE_COUNT), ...listLatestScenes(scenes)]);
  return [...recentScenes].filter(scene => retainedScenes.has(scene));
}
