import {getFileDirectory, getFilePath} from '@veduta/app/scenes/paths';
import {selectRetainedScenes} from '@veduta/app/scenes/rules/fileRetention';
import {listLatestScenes} from '@veduta/app/scenes/rules/gallery';
import type {SceneContext} from '@veduta/app/scenes/sceneContext';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {FilePath} from '@veduta/app/services/fileStore';
import type {SceneFileName} from '@veduta/domain/scene';

/** Older scenes download when they are opened, so that a Restore does not fetch a gigabyte unasked. */
const PREFETCHED_SCENE_COUNT = 20;
const EVICTABLE_FILE_NAMES = ['original', 'preview'] as const;

async function listStoredPaths({files}: SceneContext, fileName: SceneFileName): Promise<FilePath[]> {
  const directory = getFileDirectory(fileName);
  return (await files.listFileNames(directory)).map((name): FilePath => `${directory}/${name}`);
}

async function downloadMissingFiles(context: SceneContext, scenes: SavedScene[], fileName: SceneFileName): Promise<void> {
  const storedPaths = new Set(await listStoredPaths(context, fileName));
  for (const scene of scenes.filter(scene => !storedPaths.has(getFilePath(scene, fileName)))) {
    await context.sceneFiles.loadFileUri(scene, fileName);
  }
}

/** Deletes the originals and previews that exceed the storage limit. Thumbnails stay. */
export async function evictFiles(context: SceneContext): Promise<void> {
  const {records, usage} = context.stores;
  // Listed before the records are read, so that a scene that arrives meanwhile keeps its file.
  const storedPaths = (await Promise.all(EVICTABLE_FILE_NAMES.map(fileName => listStoredPaths(context, fileName)))).flat();
  const retainedScenes = selectRetainedScenes(await records.waitUntilLoaded(), usage.getState().openedAtMs);
  const retainedIds = new Set(retainedScenes.map(scene => scene.id));
  const retainedPaths = new Set(retainedScenes.flatMap(scene => EVICTABLE_FILE_NAMES.map(fileName => getFilePath(scene, fileName))));
  await usage.updateState(({openedAtMs}) => ({openedAtMs: Object.fromEntries(Object.entries(openedAtMs).filter(([id]) => retainedIds.has(id)))}));
  await Promise.all(storedPaths.filter(path => !retainedPaths.has(path)).map(path => context.files.deleteFile(path)));
}

/** Downloads what must open offline. It stops at the first failure, and the next sync resumes it. */
export async function prefetchFiles(context: SceneContext): Promise<void> {
  const scenes = await context.stores.records.waitUntilLoaded();
  const recentScenes = [...scenes.slice(0, PREFETCHED_SCENE_COUNT), ...listLatestScenes(scenes)];
  const retainedScenes = selectRetainedScenes(scenes, context.stores.usage.getState().openedAtMs);
  const retainedRecentScenes = recentScenes.filter(scene => retainedScenes.includes(scene));
  for (const fileName of EVICTABLE_FILE_NAMES) {
    await downloadMissingFiles(context, retainedRecentScenes, fileName);
  }
  await downloadMissingFiles(context, scenes, 'thumbnail');
}
