import {applyScenes, removeLocalScenes} from '@veduta/app/scenes/applyChanges';
import {sendPendingDeletes, sendPendingPurge} from '@veduta/app/scenes/deletion';
import {cancelJob} from '@veduta/app/scenes/jobs';
import type {SceneContext} from '@veduta/app/scenes/sceneContext';
import {sceneChangesSchema, type Scene, type SceneChanges} from '@veduta/domain/scene';

const PAGE_SIZE = 500;

/** Reads the change feed to its end, and merges its pages into one. */
async function fetchChanges({api, stores}: SceneContext): Promise<SceneChanges> {
  const scenesById = new Map<string, Scene>();
  const deletedIds: string[] = [];
  let isReset = false;
  let page: SceneChanges | undefined;
  do {
    const cursor: string | undefined = page?.cursor ?? stores.sync.getState().cursor ?? undefined;
    page = await api.sendRequest({path: '/scenes/changes', query: {cursor, limit: PAGE_SIZE}, schema: sceneChangesSchema});
    if (page.isReset) {
      isReset = true;
      scenesById.clear();
    }
    page.scenes.forEach(scene => scenesById.set(scene.id, scene));
    page.deletedIds.forEach(id => scenesById.delete(id));
    deletedIds.push(...page.deletedIds);
  } while (page.hasMore);
  return {...page, scenes: [...scenesById.values()], deletedIds, isReset};
}

/** Lists the phone's scenes and confirmed jobs that are absent from `serverScenes`, the wallet's whole gallery. */
async function listStaleIds({stores}: SceneContext, serverScenes: Scene[]): Promise<string[]> {
  const serverIds = new Set(serverScenes.map(scene => scene.id));
  const confirmedJobs = stores.jobs.getState().jobs.filter(job => job.status === 'queued' || job.status === 'running');
  return [...(await stores.records.waitUntilLoaded()), ...confirmedJobs].map(({id}) => id).filter(id => !serverIds.has(id));
}

async function applyChanges(context: SceneContext, {scenes, deletedIds, isReset, cursor}: SceneChanges): Promise<void> {
  const {sync} = context.stores;
  await removeLocalScenes(context, isReset ? await listStaleIds(context, scenes) : deletedIds);
  const {pendingDeleteIds} = sync.getState();
  const remainingScenes = scenes.filter(scene => !pendingDeleteIds.includes(scene.id));
  await applyScenes(context, remainingScenes);
  await sync.updateState({cursor});
}

/** Sends the deletions that the server has not confirmed, then brings the phone up to date with the server. */
export async function syncScenes(context: SceneContext): Promise<void> {
  const {jobs, records, sync} = context.stores;
  await records.waitUntilLoaded();
  await sendPendingPurge(context);
  await sendPendingDeletes(context);

  const changes = await fetchChanges(context);
  if (changes.cursor !== sync.getState().cursor) {
    await applyChanges(context, changes);
  }

  // The server does not have these jobs. Cancelling blocks their ids, so that a delayed request cannot hold credits.
  for (const job of jobs.getState().jobs.filter(({status}) => status === 'unconfirmed')) {
    await cancelJob(context, job.id);
  }
}
