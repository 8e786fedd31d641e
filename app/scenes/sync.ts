import {focusManager, onlineManager} from '@tanstack/react-query';
import {z} from 'zod';

import type {ApiClient} from '@veduta/app/network/apiClient';
import {isDeletionPending} from '@veduta/app/scenes/deletion';
import {requeueFavorites} from '@veduta/app/scenes/favorites';
import {blockUnconfirmedJobs, type JobDependencies} from '@veduta/app/scenes/jobs';
import {isJobHeld, isJobOpen, tolerantSceneSchema} from '@veduta/app/scenes/schemas';
import type {SceneState} from '@veduta/app/scenes/state';
import type {Logger} from '@veduta/app/services/logger';
import {getBackoffMs} from '@veduta/app/utils/backoff';
import {createSerialTask} from '@veduta/app/utils/serialTask';
import {type Scene, type SceneChanges, sceneChangesSchema} from '@veduta/domain/scene';

const PAGE_SIZE = 500;

/** An image takes a few seconds, so its polling interval is a noticeable part of the wait. */
const IMAGE_POLL_INTERVAL_MS = 400;
const VIDEO_POLL_INTERVAL_MS = 1000;
/** The interval while the server fails to answer about a job or a pending command. */
const RETRY_INTERVAL_MS = 3000;

/** Each scene is parsed by itself, so that one from a newer server does not fail the page. */
const pageSchema = sceneChangesSchema.extend({scenes: z.array(z.looseObject({id: z.string()}))});

interface FeedChanges extends SceneChanges {
  /** The listed scenes that this version of the app cannot parse. */
  unreadableIds: string[];
}

interface SyncDependencies extends JobDependencies {
  /** Sends the cancellations, deletions and favorites that the server has not confirmed. */
  sendPendingCommands: () => Promise<void>;
}

/** Reads the change feed from `startCursor` to its end, and merges its pages into one. */
async function fetchChanges(api: ApiClient, startCursor: string | undefined, signal: AbortSignal): Promise<FeedChanges> {
  const sceneById = new Map<string, Scene | undefined>();
  const deletedIds: string[] = [];
  let resetPage: z.infer<typeof pageSchema> | undefined;
  let page: z.infer<typeof pageSchema> | undefined;
  do {
    const cursor: string | undefined = page?.cursor ?? startCursor;
    page = await api.sendRequest({path: '/scenes/changes', query: {cursor, limit: PAGE_SIZE}, schema: pageSchema, signal});
    if (page.isReset) {
      resetPage = page;
      sceneById.clear();
    }
    page.scenes.forEach(scene => sceneById.set(scene.id, tolerantSceneSchema.safeParse(scene).data));
    page.deletedIds.forEach(id => sceneById.delete(id));
    deletedIds.push(...page.deletedIds);
  } while (page.hasMore);

  const scenes = [...sceneById.values()].filter(scene => scene !== undefined);
  const unreadableIds = [...sceneById.keys()].filter(id => !sceneById.get(id));
  return {...(resetPage ?? page), cursor: page.cursor, scenes, deletedIds, unreadableIds};
}

/** Reconciles the phone with `changes`, the wallet's whole gallery. Of the scenes that it lacks, only those that a new purge covers are deleted. */
async function applyReset(state: SceneState, {scenes, unreadableIds, purgedBefore, signedOutAt}: FeedChanges): Promise<void> {
  const appliedMarks = state.sync.getState();
  const listedIds = new Set([...scenes.map(scene => scene.id), ...unreadableIds]);
  const unlistedScenes = (await state.records.waitUntilLoaded()).filter(scene => !listedIds.has(scene.id));
  const unlistedJobs = state.jobs.getState().jobs.filter(job => isJobHeld(job) && !listedIds.has(job.id));
  const unlistedJobIds = unlistedJobs.map(job => job.id);

  if (purgedBefore && purgedBefore !== appliedMarks.purgedBefore) {
    const purgedScenes = unlistedScenes.filter(scene => Date.parse(scene.createdAt) <= Date.parse(purgedBefore));
    await state.removeScenes([...purgedScenes.map(scene => scene.id), ...unlistedJobIds]);
  }
  const newLocalOnlyScenes = state.records.getState().scenes.filter(scene => !listedIds.has(scene.id) && !scene.isLocalOnly);
  await state.records.updateRecords({added: newLocalOnlyScenes.map(scene => ({...scene, isLocalOnly: true}))});
  await state.setJobStatus(unlistedJobIds, 'unconfirmed');

  if (signedOutAt && signedOutAt !== appliedMarks.signedOutAt) {
    await state.addNotice('signedOut');
  }
  await state.sync.updateState({purgedBefore: purgedBefore ?? appliedMarks.purgedBefore, signedOutAt: signedOutAt ?? appliedMarks.signedOutAt});
}

async function applyChanges(state: SceneState, changes: FeedChanges): Promise<void> {
  const {scenes, deletedIds, unreadableIds, isReset, cursor} = changes;
  const {pendingDeleteIds, pendingCancelIds, isComplete} = state.sync.getState();
  await state.removeScenes(deletedIds);
  await state.removeJobs(unreadableIds);
  if (isReset) {
    await applyReset(state, changes);
  }
  await requeueFavorites(state, scenes);
  const isWithdrawn = ({id, status}: Scene) => pendingDeleteIds.includes(id) || (pendingCancelIds.includes(id) && status !== 'done');
  await state.storeScenes(scenes.filter(scene => !isWithdrawn(scene)));
  await state.sync.updateState({cursor, isComplete: (isComplete || isReset) && unreadableIds.length === 0});
}

/** Returns the task that sends the pending commands, then brings the phone up to date with the server. */
export function createSceneSync(dependencies: SyncDependencies): () => Promise<void> {
  const {api, logger, state, sendPendingCommands} = dependencies;
  let shouldReadFromStart = !state.sync.getState().isComplete;

  function handleCommandFailure(error: unknown): void {
    // Until the server has confirmed a deletion of all data, its feed still lists the deleted scenes.
    if (isDeletionPending(state.deletion.getState())) {
      throw error;
    }
    logger.warn('Sending the pending scene commands failed', error);
  }

  async function readFeed(signal: AbortSignal): Promise<void> {
    const {cursor} = state.sync.getState();
    const changes = await fetchChanges(api, shouldReadFromStart ? undefined : (cursor ?? undefined), signal);
    await state.commitFeed(signal, async () => {
      if (changes.isReset || changes.cursor !== cursor) {
        await applyChanges(state, changes);
        shouldReadFromStart = false;
      }
    });
  }

  async function syncScenes(): Promise<void> {
    const signal = state.getFeedSignal();
    await state.records.waitUntilLoaded();
    await sendPendingCommands().catch(handleCommandFailure);
    try {
      await readFeed(signal);
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
    if (signal.aborted) {
      return syncScenes();
    }
    const unconfirmedJobs = state.jobs.getState().jobs.filter(job => job.status === 'unconfirmed');
    await blockUnconfirmedJobs(dependencies, unconfirmedJobs);
  }

  return createSerialTask(syncScenes);
}

interface PollingDependencies {
  logger: Logger;
  state: Pick<SceneState, 'deletion' | 'jobs' | 'sync'>;
  syncScenes: () => Promise<void>;
}

/** Returns null when nothing calls for another sync. */
function getSyncDelayMs({deletion, jobs, sync}: PollingDependencies['state'], failureCount: number): number | null {
  const openJobs = jobs.getState().jobs.filter(isJobOpen);
  const {pendingCancelIds, pendingDeleteIds, pendingFavorites} = sync.getState();
  const pendingCommandCount = pendingCancelIds.length + pendingDeleteIds.length + Object.keys(pendingFavorites).length;
  if (openJobs.length > 0 && failureCount === 0) {
    return openJobs.some(job => job.kind === 'image') ? IMAGE_POLL_INTERVAL_MS : VIDEO_POLL_INTERVAL_MS;
  }
  if (openJobs.length + pendingCommandCount > 0 || isDeletionPending(deletion.getState())) {
    return RETRY_INTERVAL_MS;
  }
  return failureCount > 0 ? getBackoffMs(failureCount) : null;
}

/** Syncs now, on returning to the app, on reconnecting, and repeatedly while a job is open, a command is pending or syncs fail. Returns the function that stops it. */
export function startPolling({logger, state, syncScenes}: PollingDependencies): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleSync(): void {
    clearTimeout(timer);
    const delayMs = getSyncDelayMs(state, failureCount);
    if (delayMs !== null && !isStopped) {
      timer = setTimeout(startSync, delayMs);
    }
  }

  async function runSync(): Promise<void> {
    try {
      await syncScenes();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      logger.warn('Syncing scenes failed', error);
    }
    scheduleSync();
  }

  function startSync(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      void runSync();
    }
  }

  const unsubscribeCallbacks = [
    focusManager.subscribe(startSync),
    onlineManager.subscribe(startSync),
    state.jobs.subscribe(scheduleSync),
    state.sync.subscribe(scheduleSync),
    state.deletion.subscribe(scheduleSync),
  ];
  startSync();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
  };
}
